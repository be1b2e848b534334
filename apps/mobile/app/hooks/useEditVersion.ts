import { useRef } from 'react'

/**
 * Gives the version to send with an edit: first the one that the form was opened
 * on, then the latest, so that someone who has been warned of a clash can still save.
 */
export function useEditVersion<Version>(latest: Version): () => Version {
	const seen = useRef(latest)
	return () => {
		const version = seen.current
		seen.current = latest
		return version
	}
}

import { useEffect, useState } from 'react'

import { setCaptureBlocked } from '@/services/device/screen-capture.service'

/** The mounted parts that are past the notice. A visit ends with the last of them. */
let inside = 0

/** Counts the caller as showing gallery data, which blocks screenshots. */
export function useInsideGallery(active: boolean = true): void {
	useEffect(() => {
		if (!active) return
		if (++inside === 1) setCaptureBlocked(true).catch(console.error)
		return () => {
			if (--inside === 0) setCaptureBlocked(false).catch(console.error)
		}
	}, [active])
}

/** The notice is shown at each way into the gallery, but not between its own screens. */
export function useGalleryVisit(): { accepted: boolean; accept: () => void } {
	const [accepted, setAccepted] = useState(() => inside > 0)
	useInsideGallery(accepted)
	return { accepted, accept: () => setAccepted(true) }
}

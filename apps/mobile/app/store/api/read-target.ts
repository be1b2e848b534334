import { listMySchemes } from '@crime-watch/contract/my-schemes'
import {
	type Access,
	type Route,
	type Topic,
	type UrlParts,
	urlFor
} from '@crime-watch/contract/route'

/** All that the cache needs to know of one read. */
export interface ReadTarget {
	key: string
	url: string
	access: Access
	schemeId: string | null
	topics: Topic[]
	searched: boolean
}

export function readTarget(
	kind: 'read' | 'list',
	source: Route,
	parts: UrlParts = {}
): ReadTarget {
	const url = urlFor(source, parts)
	return {
		key: `${kind} ${url}`,
		url,
		access: source.access,
		schemeId: parts.params?.schemeId ?? null,
		topics: [...source.topics],
		searched: Boolean(parts.query?.q)
	}
}

export const MY_SCHEMES = readTarget('read', listMySchemes)

/** A read with no scheme in its path may hold items from any of them. */
export function spansSchemes(target: ReadTarget): boolean {
	return (
		target.schemeId === null &&
		target.key !== MY_SCHEMES.key &&
		target.topics.some(topic => topic !== 'me' && topic !== 'sessions')
	)
}

export function mayHoldDataOf(target: ReadTarget, schemeId: string): boolean {
	return target.schemeId === schemeId || spansSchemes(target)
}

/** `enrolled` reads, such as a scheme's rules, work from behind a barrier. */
export function isBarred(target: ReadTarget, lost: readonly string[]): boolean {
	return (
		target.schemeId !== null &&
		target.access !== 'enrolled' &&
		lost.includes(target.schemeId)
	)
}

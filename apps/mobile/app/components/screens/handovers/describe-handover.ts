import type { Handover } from '@crime-watch/contract/handovers'
import { sayDay } from '@crime-watch/contract/london'

export function sayDate({
	kind,
	leaver,
	endsAt
}: Pick<Handover, 'kind' | 'leaver' | 'endsAt'>): string {
	const ends = endsAt > new Date().toISOString() ? 'ends' : 'ended'
	return `${kind === 'cover' ? 'The cover' : `Access for ${leaver.displayName}`} ${ends} on ${sayDay(endsAt)}.`
}

import type { Handover } from '@crime-watch/contract/handovers'
import { sayDay } from '@crime-watch/contract/london'

import { counted } from '@/utils/words'

export function sayDate({
	kind,
	leaver,
	endsAt
}: Pick<Handover, 'kind' | 'leaver' | 'endsAt'>): string {
	const ends = endsAt > new Date().toISOString() ? 'ends' : 'ended'
	return `${kind === 'cover' ? 'The cover' : `Access for ${leaver.displayName}`} ${ends} on ${sayDay(endsAt)}.`
}

export function sayTitle(
	{ kind, leaver, mayAnswer }: Handover,
	myId: string
): string {
	const cover = kind === 'cover'
	const name = leaver.displayName
	if (mayAnswer)
		return cover ? `Cover for ${name}?` : `Take over from ${name}?`
	if (leaver.id === myId) return cover ? 'Cover for you' : 'Your handover'
	return cover ? `Cover for ${name}` : `Handover from ${name}`
}

/** What holds it up, for whoever can call it off. */
export function sayNextStep({ schemes, endsAt }: Handover): string | null {
	const states = schemes.map(part => part.state)
	if (states.includes('offered'))
		return 'No scheme is asked until they accept. If they have no account, ask them to create one with that address.'
	const unfilled = states.filter(
		state => state === 'declined' || state === 'refused'
	).length
	return unfilled > 0 && endsAt > new Date().toISOString()
		? `Name someone else for ${counted(unfilled, 'scheme')}.`
		: null
}

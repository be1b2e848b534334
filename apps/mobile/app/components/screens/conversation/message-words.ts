import { format } from 'date-fns/format'

import { type Message, type Seat, hasRead } from '@crime-watch/contract/chat'
import { inLondon, londonDay, sayDay } from '@crime-watch/contract/london'

import { sayWhen } from '@/utils/words'

export function sayTime({ createdAt }: Message): string {
	return format(inLondon(createdAt), 'HH:mm')
}

/** The heading above the first message of a day. */
export function sayNewDay(
	{ createdAt }: Message,
	previous?: Message
): string | null {
	const day = londonDay(createdAt)
	if (previous && londonDay(previous.createdAt) === day) return null
	if (day === londonDay(new Date())) return 'Today'
	return sayWhen(createdAt) === 'Yesterday' ? 'Yesterday' : sayDay(createdAt)
}

export function sayReadState(message: Message, seats: Seat[]): string {
	const audience = seats.filter(
		({ person, seesAfter }) =>
			person.id !== message.senderId && seesAfter < message.createdAt
	)
	const readers = audience.filter(seat => hasRead(seat, message)).length
	if (readers === 0) return 'Sent'
	if (readers < audience.length)
		return `Read by ${readers} of ${audience.length}`
	return readers === 1 ? 'Read' : 'Read by all'
}

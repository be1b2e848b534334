import { format } from 'date-fns/format'

import { type Message, type Seat, hasRead } from '@crime-watch/contract/chat'
import { inLondon, londonDay, sayDay } from '@crime-watch/contract/london'

import { sayWhen } from '@/utils/words'

/** One person's messages that are no further apart than this share a caption. */
const BURST_MS = 60_000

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

function sayReadState(message: Message, seats: Seat[]): string {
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

/** Its time and, given seats, who has read it. Null where the next message's will do for both. */
export function sayCaption(
	message: Message,
	next: Message | undefined,
	seats: Seat[] | null
): string | null {
	const { senderId, createdAt } = message
	const read = seats && sayReadState(message, seats)
	if (
		next?.senderId === senderId &&
		Date.parse(next.createdAt) - Date.parse(createdAt) <= BURST_MS &&
		!sayNewDay(next, message) &&
		read === (seats && sayReadState(next, seats))
	)
		return null
	const time = format(inLondon(createdAt), 'HH:mm')
	return read ? `${time} · ${read}` : time
}

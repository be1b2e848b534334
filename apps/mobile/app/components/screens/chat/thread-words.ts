import type { Thread } from '@crime-watch/contract/chat'
import type { Person } from '@crime-watch/contract/people'

import { counted } from '@/utils/words'

type Outline = Pick<Thread, 'kind' | 'title' | 'people' | 'memberIds'>

const NAMES_SHOWN = 2

/** The other person in a direct thread. */
export function partnerIn(
	{ kind, people }: Outline,
	viewerId: string
): Person | undefined {
	return kind === 'direct'
		? people.find(person => person.id !== viewerId)
		: undefined
}

/** Its title, or else who is in it: "Ann Reed, Ben Cole and 3 others". */
export function nameThread(
	{ title, people, memberIds }: Outline,
	viewerId: string
): string {
	if (title) return title
	const names = people
		.filter(person => person.id !== viewerId)
		.slice(0, NAMES_SHOWN)
		.map(person => person.displayName)
	const rest = memberIds.length - 1 - names.length
	if (rest > 0) return `${names.join(', ')} and ${counted(rest, 'other')}`
	return names.join(' and ') || 'Only you'
}

export function previewThread(
	{ kind, lastMessage }: Thread,
	viewerId: string
): string {
	if (!lastMessage) return 'No messages yet'
	const { senderId, senderName, text, fileName } = lastMessage
	const said = text?.replace(/\s+/g, ' ') ?? fileName ?? 'A file'
	if (senderId === viewerId) return `You: ${said}`
	return kind === 'group' ? `${senderName}: ${said}` : said
}

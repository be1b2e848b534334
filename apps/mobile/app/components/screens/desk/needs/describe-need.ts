import type { Need } from '@crime-watch/contract/needs'
import { aRole } from '@crime-watch/contract/roles'

import { nameThread, previewThread } from '../../chat/thread-words'
import { incidentTitle } from '../../incidents/describe-incident'

export interface Summary {
	text: string
	note?: string
	/** When it arose, or when it falls due. */
	at?: string
}

export function summarise({ kind, item }: Need, viewerId: string): Summary {
	switch (kind) {
		case 'rules':
			return {
				text: 'Read and accept the rules',
				note: 'Until then, the scheme is shut.'
			}
		case 'gallery':
			return {
				text:
					item.kind === 'ban'
						? 'A proposed ban'
						: 'A proposed person of interest',
				note: 'Open it to see who and why.',
				at: item.createdAt
			}
		case 'join':
			return {
				text: item.displayName,
				note: `Asks to be ${aRole(item.role)}`,
				at: item.createdAt
			}
		case 'handover':
			return {
				text: item.successor.displayName,
				note: `In place of ${item.leaver.displayName}`,
				at: item.endsAt
			}
		case 'link':
			return {
				text: item.other.name,
				note: item.other.town,
				at: item.createdAt
			}
		case 'claim':
			return {
				text: item.premisesName,
				note: `Claimed for ${item.organisation.name}`
			}
		case 'vote':
			return { text: item.question, at: item.closesAt }
		case 'meeting':
			return { text: item.title, note: item.place, at: item.startAt }
		case 'chat':
			return {
				text: nameThread(item, viewerId),
				note: previewThread(item, viewerId),
				at: item.lastMessageAt
			}
		case 'incident':
			return {
				text: incidentTitle(item),
				note: item.description,
				at: item.occurredAt
			}
	}
}

import { listHandoverRequests } from '@crime-watch/contract/handovers'
import { listWaitingClaims } from '@crime-watch/contract/holdings'
import { listMyInvites } from '@crime-watch/contract/invite-replies'
import { listJoinRequests } from '@crime-watch/contract/joining'
import { listLinks } from '@crime-watch/contract/links'
import type { NotificationType } from '@crime-watch/contract/notifications'
import type { PushPayload } from '@crime-watch/contract/push'

import { callApi } from '@/services/api/call-api.service'

import type { Target } from './navigation.types'
import { isShowing } from './open-screen'

type Item = Pick<PushPayload, 'type' | 'schemeId' | 'targetId'>

function postDetail(schemeId: string, postId: string): Target {
	return { name: 'PostDetail', params: { schemeId, postId } }
}

const SCREENS: Record<
	NotificationType,
	(schemeId: string, id: string) => Target
> = {
	post: postDetail,
	comment: postDetail,
	message: (schemeId, threadId) => ({
		name: 'Conversation',
		params: { schemeId, threadId }
	}),
	gallery: (schemeId, entryId) => ({
		name: 'GalleryEntry',
		params: { schemeId, entryId }
	}),
	incident: (schemeId, incidentId) => ({
		name: 'IncidentDetail',
		params: { schemeId, incidentId }
	}),
	meeting: (schemeId, meetingId) => ({
		name: 'MeetingDetail',
		params: { schemeId, meetingId }
	}),
	vote: (schemeId, voteId) => ({
		name: 'VoteDetail',
		params: { schemeId, voteId }
	}),
	member: (schemeId, membershipId) => ({
		name: 'MemberDetail',
		params: { schemeId, membershipId }
	}),
	request: schemeId => ({ name: 'JoinRequests', params: { schemeId } }),
	link: schemeId => ({ name: 'Links', params: { schemeId } }),
	invite: () => ({ name: 'Home' }),
	handover: () => ({ name: 'Handovers' }),
	// With a scheme, it is a claim for that scheme's Coordinators to answer.
	organisation: schemeId =>
		schemeId
			? { name: 'SchemeOrganisations', params: { schemeId } }
			: { name: 'Organisations' },
	notice: () => ({ name: 'Notices' })
}

interface Listed {
	read(params: {
		schemeId: string
	}): Promise<{ items: { id: string }[]; next: string | null }>
	gone: string
}

/** An item's own screen says when it has gone. A list cannot, so these are looked for. */
const IN_LISTS: Partial<Record<NotificationType, Listed>> = {
	invite: {
		read: () => callApi(listMyInvites),
		gone: 'That invitation has been answered, withdrawn or has expired.'
	},
	request: {
		read: params => callApi(listJoinRequests, { params }),
		gone: 'That request has already been answered or withdrawn.'
	},
	link: {
		read: params => callApi(listLinks, { params }),
		gone: 'That link has been declined or ended.'
	},
	handover: {
		read: query => callApi(listHandoverRequests, { query }),
		gone: 'That handover no longer needs your answer.'
	},
	organisation: {
		read: query => callApi(listWaitingClaims, { query }),
		gone: 'That claim has already been answered or withdrawn.'
	}
}

export function screenFor({ type, schemeId, targetId }: Item): Target {
	return SCREENS[type](schemeId ?? '', targetId)
}

export function isOnScreen(item: Item): boolean {
	return isShowing(screenFor(item))
}

/** A sentence, if the list that a tap opens no longer holds its item. */
export async function whyGone(item: Item): Promise<string | null> {
	const listed = IN_LISTS[item.type]
	// News of a person's own handover or organisation has no item that could go.
	if (!listed || (!item.schemeId && item.type !== 'invite')) return null
	const { items, next } = await listed.read({ schemeId: item.schemeId ?? '' })
	return next || items.some(({ id }) => id === item.targetId)
		? null
		: listed.gone
}

import type { NeedKind } from '@crime-watch/contract/needs'

/** Each kind's chip, and the heading over its rows. */
export const KINDS: Record<NeedKind, { chip: string; heading: string }> = {
	rules: { chip: 'Rules', heading: 'Rules to accept' },
	gallery: { chip: 'Gallery', heading: 'Gallery entries to approve' },
	join: { chip: 'Joining', heading: 'Requests to join' },
	handover: { chip: 'Handovers', heading: 'Handovers to approve' },
	link: { chip: 'Links', heading: 'Requests to link' },
	claim: { chip: 'Premises', heading: 'Claims to premises' },
	vote: { chip: 'Votes', heading: 'Votes to cast' },
	meeting: { chip: 'Meetings', heading: 'Meetings to answer' },
	chat: { chip: 'Chats', heading: 'Unread chats' },
	incident: { chip: 'Incidents', heading: 'Open incidents' }
}

import type { Notification } from '@crime-watch/contract/notifications'

import type { Change } from './change.ts'
import type { MembershipRow } from './tables.ts'

/** What features can react to. A feature adds its own by augmentation. */
export interface Events {
	/** `before` is null for a newcomer. */
	membershipChanged: { before: MembershipRow | null; after: MembershipRow }
	/** Removed, left or expired. A suspension is only a change. */
	membershipEnded: { membership: MembershipRow }
	/** Raised while the person's name and address are still stored. */
	userErased: { userId: string; email: string }
	/** A Coordinator may yet reopen it. */
	schemeClosed: { schemeId: string }
	/** Raised before the scheme's rows cascade away, so that files can follow. */
	schemeErased: { schemeId: string }
	/** `signedIn` means that the six digits were entered from inside the account. */
	emailVerified: { userId: string; email: string; signedIn: boolean }
	emailChanged: { userId: string; before: string; after: string }
	/** The password of an unverified account was reset, perhaps by someone else. */
	accountReclaimed: { userId: string }
	/** This notification is to be raised on these people's phones. */
	notified: Pick<Notification, 'id' | 'type' | 'targetId' | 'urgent'> & {
		userIds: string[]
	}
}

export interface Reaction {
	event: keyof Events
	run(
		change: Change,
		payload: Events[keyof Events]
	): Promise<unknown> | undefined
}

/** Runs inside the transaction that raised the event. */
export function on<Name extends keyof Events>(
	event: Name,
	run: (change: Change, payload: Events[Name]) => Promise<unknown> | undefined
): Reaction {
	return { event, run }
}

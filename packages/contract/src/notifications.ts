import { z } from 'zod'

import { id, instant } from './fields.ts'

/** Each type opens one screen, and has its own switch in Settings. */
export const NOTIFICATION_TYPES = {
	post: 'Noticeboard posts',
	comment: 'Replies to your posts and comments',
	message: 'Chat messages',
	gallery: 'Gallery entries',
	incident: 'Incidents',
	meeting: 'Meetings and reminders',
	vote: 'Votes',
	member: 'Members joining and leaving',
	request: 'Requests to join',
	invite: 'Invitations to you',
	link: 'Links between schemes',
	handover: 'Handovers',
	organisation: 'Your organisation',
	notice: 'Changes to your membership'
} as const

export type NotificationType = keyof typeof NOTIFICATION_TYPES
export const notificationType = z.enum(
	Object.keys(NOTIFICATION_TYPES) as NotificationType[]
)

/** These reach a person whether or not they have access to the scheme that is named. */
export const PERSONAL_TYPES: readonly NotificationType[] = ['notice']

export const NOTIFICATION_LIMITS = {
	/** A busy conversation raises no more than one in this time, until it is read. */
	repeatMinutes: 1
} as const

/** The title of a notification that belongs to no scheme. */
export const APP_TITLE = 'Crime Watch'

export const notification = z.object({
	id,
	schemeId: id.nullable(),
	type: notificationType,
	targetId: id,
	/** Tells apart several notifications of one target, such as a meeting's reminders. */
	occasion: z.string(),
	/** The scheme's name. */
	title: z.string(),
	/** The kind of item, never its content. */
	text: z.string(),
	urgent: z.boolean(),
	createdAt: instant
})
export type Notification = z.infer<typeof notification>

import { z } from 'zod'

import { flag, id, instant } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { route } from './route.ts'

export const NOTICE_DAYS = 180

/** What a person is told of their own membership, even after losing access. */
const notice = z.object({
	id,
	schemeId: id,
	schemeName: z.string(),
	text: z.string(),
	/** The manager's own words. */
	reason: z.string().nullable(),
	/** The name of the person to ask about it. */
	ask: z.string().nullable(),
	unread: z.boolean(),
	createdAt: instant
})
export type MembershipNotice = z.infer<typeof notice>

export function sayWhomToAsk(name: string | null): string {
	return `If you have a question, ask ${name ?? 'a Coordinator of the scheme'}.`
}

export const listNotices = route({
	method: 'GET',
	path: '/me/notices',
	summary: 'What has happened to the caller’s memberships, newest first',
	access: 'user',
	topics: ['notices'],
	query: pageQuery.extend({ unread: flag.optional() }),
	reply: pageOf(notice)
})

export const readNotice = route({
	method: 'POST',
	path: '/me/notices/:noticeId/read',
	summary: 'Mark a notice as read',
	access: 'user',
	logs: { exempt: 'read mark' },
	topics: ['notices']
})

import type { Change } from '#access/change'
import type { Events } from '#access/events'
import { job } from '#access/feature'
import type { Queue } from '#platform/jobs/jobs'
import { MailError } from '#platform/mail/mailer'

import { deliverable } from './queries.ts'

const URGENT_MAIL: Queue<{ postId: string; userId: string }> = {
	name: 'urgent-post-mail'
}

/** Emails an urgent post's link to the schemes it was written in, never those it is shared with. */
export async function queueUrgentMail(
	change: Change,
	{ id, type, targetId, urgent, userIds }: Events['notified']
): Promise<void> {
	if (type !== 'post' || !urgent) return
	const readers = await change.trx
		.selectFrom('notifications')
		.innerJoin('postBoards', join =>
			join
				.onRef('postBoards.postId', '=', 'notifications.targetId')
				.onRef('postBoards.schemeId', '=', 'notifications.schemeId')
		)
		.select(['notifications.userId', 'postBoards.postId'])
		.where('notifications.targetId', '=', targetId)
		.where('notifications.id', '=', id)
		.where('postBoards.own', '=', true)
		.where(eb =>
			eb('notifications.userId', '=', eb.fn.any(eb.val(userIds)))
		)
		.execute()
	await change.enqueue(URGENT_MAIL, readers)
}

export const sendUrgentMail = job(
	URGENT_MAIL,
	async ({ db, mailer, clock, config }, { postId, userId }) => {
		const due = await deliverable(db, clock.now().toISOString())
			.select('users.email')
			.where('notifications.targetId', '=', postId)
			.where('notifications.userId', '=', userId)
			.where('notifications.urgent', '=', true)
			// An unproved address may be a stranger's.
			.where('users.emailVerifiedAt', 'is not', null)
			.executeTakeFirst()
		if (!due?.email) return
		await mailer
			.send({
				to: due.email,
				subject: `Urgent post in ${due.title}`,
				heading: due.title,
				paragraphs: ['There is an urgent post on the noticeboard.'],
				action: {
					label: 'Read the post',
					url: `${config.publicUrl}/app/schemes/${due.schemeId}/posts/${postId}`
				},
				footer: 'To stop these emails, switch off Noticeboard posts under Profile, Notify.'
			})
			.catch((error: unknown) => {
				if (!(error instanceof MailError && error.permanent))
					throw error
			})
	}
)

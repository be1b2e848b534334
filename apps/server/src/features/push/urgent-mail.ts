import type { Change } from '#access/change'
import type { Events } from '#access/events'
import { job } from '#access/feature'
import type { Queue } from '#platform/jobs/jobs'
import { dropIfRefused } from '#platform/mail/mailer'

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
	// Apart, because a join is planned badly while a wide post's rows are pouring in.
	const boards = await change.trx
		.selectFrom('postBoards')
		.select('schemeId')
		.where('postId', '=', targetId)
		.where('own', '=', true)
		.execute()
	const schemeIds = boards.map(board => board.schemeId)
	const readers = await change.trx
		.selectFrom('notifications')
		.select(['userId', 'targetId as postId'])
		.where('targetId', '=', targetId)
		.where('id', '=', id)
		.where(eb => eb('userId', '=', eb.fn.any(eb.val(userIds))))
		.where(eb => eb('schemeId', '=', eb.fn.any(eb.val(schemeIds))))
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
			.catch(dropIfRefused)
	}
)

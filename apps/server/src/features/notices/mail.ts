import { sayWhomToAsk } from '@crime-watch/contract/notices'

import { job } from '#access/feature'
import type { Queue } from '#platform/jobs/jobs'
import { dropIfRefused } from '#platform/mail/mailer'

import { noticesOf } from './queries.ts'

export const NOTICE_MAIL: Queue<{ noticeId: string; userId: string }> = {
	name: 'notice-mail'
}

export const sendNoticeMail = job(
	NOTICE_MAIL,
	async ({ config, db, mailer }, { noticeId, userId }) => {
		const notice = await noticesOf(db, userId)
			.innerJoin('users as reader', 'reader.id', 'notices.userId')
			.select(['reader.email', 'reader.emailVerifiedAt'])
			.where('notices.id', '=', noticeId)
			.executeTakeFirst()
		if (!notice?.email) return
		await mailer
			.send({
				to: notice.email,
				subject: `Your membership of ${notice.schemeName}`,
				heading: notice.schemeName,
				paragraphs: [notice.text],
				// An unproved address may be a stranger's, so the reason stays in the app.
				quote: (notice.emailVerifiedAt && notice.reason) || undefined,
				action: {
					label: 'Open Crime Watch',
					url: `${config.publicUrl}/app`
				},
				footer: `${sayWhomToAsk(notice.ask)} Any other schemes that you belong to are not affected.`
			})
			.catch(dropIfRefused)
	}
)

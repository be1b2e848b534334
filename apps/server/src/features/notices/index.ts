import { shift } from '@crime-watch/contract/london'
import {
	NOTICE_DAYS,
	listNotices,
	readNotice
} from '@crime-watch/contract/notices'

import { on } from '#access/events'
import type { Feature, Sweep } from '#access/feature'
import { answers, writes } from '#access/http/endpoint'
import { markRead } from '#access/notify'
import { paginate } from '#access/paging'
import { found } from '#access/refusal'

import { sendAlertMail } from './alert.ts'
import { sendNoticeMail } from './mail.ts'
import { isUnread, noticesOf } from './queries.ts'

export { alertPerson } from './alert.ts'
export { tellMembers } from './tell.ts'

const eraseOldNotices: Sweep = ({ db }, now) =>
	db
		.deleteFrom('notices')
		.where('createdAt', '<', shift(now, { days: -NOTICE_DAYS }))
		.execute()

export const feature: Feature = {
	endpoints: [
		answers(listNotices, ({ db, now, caller, query }) =>
			paginate(
				noticesOf(db, caller.userId)
					.select(isUnread(now).as('unread'))
					.$if(query.unread === true, rows =>
						rows.where(isUnread(now))
					),
				query,
				{ by: ['notices.id'], descending: true }
			)
		),
		writes(readNotice, async (change, { caller, params }) => {
			const notice = await noticesOf(change.trx, caller.userId)
				.where('notices.id', '=', params.noticeId)
				.executeTakeFirst()
			await markRead(change, 'notice', found(notice, 'notice').id)
		})
	],
	reactions: [
		on('userErased', async ({ trx }, { userId }) => {
			await trx
				.deleteFrom('notices')
				.where('userId', '=', userId)
				.execute()
			await trx
				.updateTable('notices')
				.set({ askId: null })
				.where('askId', '=', userId)
				.execute()
		})
	],
	jobs: [sendNoticeMail, sendAlertMail],
	daily: [eraseOldNotices],
	exportUser: async (db, userId) => ({
		notices: await noticesOf(db, userId).orderBy('notices.id').execute()
	})
}

import type { NotificationType } from '@crime-watch/contract/notifications'

import type { Change } from '#access/change'
import { job } from '#access/feature'
import { notify } from '#access/notify'
import type { Queue } from '#platform/jobs/jobs'
import { dropIfRefused } from '#platform/mail/mailer'

interface AlertKey {
	userId: string
	type: NotificationType
	targetId: string
	occasion: string
}

const ALERT_MAIL: Queue<AlertKey> = { name: 'alert-mail' }

/** Notifies someone of something outside any scheme, and emails them too, as they may have no cause to open the app. */
export async function alertPerson(
	change: Change,
	{ text, ...key }: AlertKey & { text: string }
): Promise<void> {
	const { userId, ...item } = key
	await notify(change, {
		...item,
		text,
		to: { people: [userId], schemeId: null }
	})
	await change.enqueue(ALERT_MAIL, [key])
}

export const sendAlertMail = job(
	ALERT_MAIL,
	async ({ config, db, mailer }, key) => {
		const alert = await db
			.selectFrom('notifications')
			.innerJoin('users', 'users.id', 'userId')
			.select(['text', 'email'])
			.where(eb => eb.and(key))
			.where('silent', '=', false)
			.where('emailVerifiedAt', 'is not', null)
			.executeTakeFirst()
		if (!alert?.email) return
		const screen = key.type === 'handover' ? 'handovers' : 'organisations'
		await mailer
			.send({
				to: alert.email,
				subject: alert.text,
				heading: alert.text,
				paragraphs: ['The details are in Crime Watch.'],
				action: {
					label: `See your ${screen}`,
					url: `${config.publicUrl}/app/${screen}`
				}
			})
			.catch(dropIfRefused)
	}
)

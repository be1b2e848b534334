import type { Change } from '#access/change'
import { job } from '#access/feature'
import type { Queue } from '#platform/jobs/jobs'
import { dropIfRefused } from '#platform/mail/mailer'

const WARNINGS = {
	password: {
		subject: 'Your Crime Watch password was changed',
		ifNotYou:
			'If that was not you, choose “Forgotten your password?” in the app now, and tell your Coordinator.'
	},
	email: {
		subject: 'Your Crime Watch account has moved to another address',
		ifNotYou:
			'If that was not you, ask your Coordinator to suspend your membership now.'
	}
}

type Warning = keyof typeof WARNINGS

const SEAL = 'account-warning'
// An old address is stored nowhere else by the time that the job runs, so it travels sealed.
const WARNING_MAIL: Queue<{ about: Warning; sealedAddress: string }> = {
	name: 'account-warning'
}

/** Lets the owner notice a change that someone else made. */
export function warnByEmail(
	change: Change,
	about: Warning,
	address: string
): Promise<void> {
	const sealedAddress = change.server.keys.seal(SEAL, address)
	return change.enqueue(WARNING_MAIL, [{ about, sealedAddress }])
}

export const sendWarning = job(
	WARNING_MAIL,
	async ({ keys, mailer }, { about, sealedAddress }) => {
		const { subject, ifNotYou } = WARNINGS[about]
		await mailer
			.send({
				to: keys.unseal(SEAL, sealedAddress),
				subject,
				heading: subject,
				paragraphs: [ifNotYou],
				footer: 'If it was you, there is nothing more to do.'
			})
			.catch(dropIfRefused)
	}
)

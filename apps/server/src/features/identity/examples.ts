import {
	confirmPassword,
	getMe,
	refresh,
	sendVerification,
	signIn,
	signOut,
	signUp,
	verifyEmail
} from '@crime-watch/contract/auth'

import { PASSWORD, emailedCode } from '#test/cast'
import { example } from '#test/example'

export const examples = [
	example(signUp, (_, { schemeId }) => ({
		body: {
			email: `${schemeId}@example.com`,
			password: PASSWORD,
			displayName: 'Sam New'
		}
	})),
	example(signIn, (_, { member }) => ({
		body: { email: member.email, password: PASSWORD }
	})),
	example(refresh, (_, { member }) => ({
		body: { refreshToken: member.refreshToken }
	})),
	example(signOut, (_, { member }) => ({
		body: { refreshToken: member.refreshToken }
	})),
	example(confirmPassword, () => ({ body: { password: PASSWORD } })),
	example(verifyEmail, async (t, { coordinator }) => {
		await t.call(coordinator, sendVerification)
		return { body: { code: await emailedCode(t, coordinator.email) } }
	}),
	example(sendVerification),
	example(getMe)
]

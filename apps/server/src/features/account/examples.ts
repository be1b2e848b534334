import {
	askForEmailChange,
	askForReset,
	changePassword,
	confirmEmailChange,
	endOtherSignIns,
	endSignIn,
	getMutedTypes,
	listSignIns,
	muteType,
	resetPassword,
	updateProfile
} from '@crime-watch/contract/account'
import { signIn } from '@crime-watch/contract/auth'

import { PASSWORD, emailedCode } from '#test/cast'
import { example } from '#test/example'

const newPassword = 'marble heron ticket 38'

export const examples = [
	example(updateProfile, () => ({ body: { displayName: 'Cora Vale' } })),
	example(getMutedTypes),
	example(muteType, () => ({ body: { type: 'vote' as const, muted: true } })),
	example(askForReset, (_, { member }) => ({
		body: { email: member.email }
	})),
	example(resetPassword, async (t, { member: { email } }) => {
		await t.call(null, askForReset, { body: { email } })
		return {
			body: { email, newPassword, code: await emailedCode(t, email) }
		}
	}),
	example(changePassword, () => ({
		body: { password: PASSWORD, newPassword }
	})),
	example(askForEmailChange, (_, { schemeId }) => ({
		body: { email: `${schemeId}@example.com`, password: PASSWORD }
	})),
	example(confirmEmailChange, async (t, { coordinator }) => {
		const email = `new.${coordinator.email}`
		await t.call(coordinator, askForEmailChange, {
			body: { email, password: PASSWORD }
		})
		return { body: { code: await emailedCode(t, email) } }
	}),
	example(listSignIns),
	example(endSignIn, async (t, { coordinator }) => {
		const { items } = await t.call(coordinator, listSignIns)
		return { params: { sessionId: items[0]?.id ?? '' } }
	}),
	example(endOtherSignIns, async (t, { coordinator: { email } }) => {
		await t.call(null, signIn, { body: { email, password: PASSWORD } })
		return {}
	})
]

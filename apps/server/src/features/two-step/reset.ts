import { email } from '@crime-watch/contract/fields'

import type { Command } from '#access/feature'
import { badField } from '#access/refusal'
import { OPERATOR, write } from '#access/write'
import { signOutDevices } from '#features/identity'

import { removeTwoStep } from './state.ts'

export const resetTwoStep: Command = {
	name: 'reset-two-step',
	usage: 'reset-two-step EMAIL',
	summary: 'Turn off two-step sign-in for someone who has lost their codes',
	run: (server, [address]) =>
		write(server, OPERATOR, async change => {
			const user = await change.trx
				.selectFrom('users')
				.select('id')
				.where('email', '=', email.safeParse(address).data ?? '')
				.where('twoStepEnabled', '=', true)
				.executeTakeFirst()
			if (!user)
				throw badField(
					'email',
					'Give the address of an account that has two-step sign-in on.'
				)
			await removeTwoStep(change, user.id)
			await signOutDevices(change, user.id)
			return 'Two-step sign-in is off, and they are signed out everywhere.'
		})
}

import { createInvite, redeemInvite } from '@crime-watch/contract/invites'

import { newPerson } from '#test/cast'
import { example } from '#test/example'

export const examples = [
	example(createInvite, (_, { params }) => ({
		params,
		body: { email: 'sam@example.com', role: 'member' }
	})),
	example(redeemInvite, async (t, { params, coordinator }) => {
		const as = await newPerson(t)
		const { code } = await t.call(coordinator, createInvite, {
			params,
			body: { email: as.email, role: 'member' }
		})
		return { as, body: { code } }
	})
]

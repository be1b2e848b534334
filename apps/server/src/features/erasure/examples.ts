import {
	cancelDeletion,
	confirmDeletion,
	exportMyArchive,
	exportMyData,
	getDeletion,
	listDeletions,
	requestDeletion
} from '@crime-watch/contract/erasure'

import { PASSWORD } from '#test/cast'
import { example } from '#test/example'

const body = { password: PASSWORD }

export const examples = [
	example(exportMyData),
	example(exportMyArchive),
	example(getDeletion),
	example(listDeletions),
	example(requestDeletion, (_, { member }) => ({ as: member, body })),
	example(cancelDeletion, async (t, { member }) => {
		await t.call(member, requestDeletion, { body })
		return { as: member }
	}),
	example(confirmDeletion, async (t, { member, params }) => {
		await t.call(member, requestDeletion, { body })
		return { params: { ...params, membershipId: member.membershipId } }
	})
]

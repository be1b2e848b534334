import {
	attachStaff,
	changeHands,
	createPremises,
	deletePremises,
	detachStaff,
	editPremises,
	getPremises,
	listPremises
} from '@crime-watch/contract/premises'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

const body = { name: 'The Anchor' }

async function aPremises(t: TestServer, { params, coordinator }: Cast) {
	const { id } = await t.call(coordinator, createPremises, { params, body })
	return { params: { ...params, premisesId: id } }
}

async function aStaffMember(t: TestServer, cast: Cast) {
	const { params } = await aPremises(t, cast)
	const input = {
		params: { ...params, membershipId: cast.member.membershipId }
	}
	await t.call(cast.coordinator, attachStaff, { ...input, body: {} })
	return input
}

export const examples = [
	example(attachStaff, async (t, cast) => ({
		...(await aStaffMember(t, cast)),
		body: { manager: true }
	})),
	example(detachStaff, aStaffMember),
	example(changeHands, aStaffMember),
	example(listPremises),
	example(getPremises, aPremises),
	example(createPremises, (_, { params }) => ({ params, body })),
	example(editPremises, async (t, cast) => ({
		...(await aPremises(t, cast)),
		body: { postcode: 'ab12cd' }
	})),
	example(deletePremises, aPremises)
]

import {
	listSchemeOrganisations,
	trustOrganisation
} from '@crime-watch/contract/handovers'
import {
	claimPremises,
	confirmClaim,
	endClaim,
	getAffiliation,
	listPremisesClaims,
	listWaitingClaims,
	setHolding
} from '@crime-watch/contract/holdings'
import {
	answerOrganisationInvitation,
	createBusiness,
	dismissGap,
	inviteColleague,
	listColleagues,
	listCoverage,
	listMyOrganisations,
	removeColleague,
	renameBusiness,
	setAdministrator,
	withdrawColleagueInvitation
} from '@crime-watch/contract/organisations'
import { createPremises } from '@crime-watch/contract/premises'

import { type Cast, editMembership } from '#test/cast'
import { example } from '#test/example'
import {
	bringInto,
	claimNew,
	inviteTo,
	newBusiness,
	newForce
} from '#test/organisations'
import type { TestServer } from '#test/server'

async function business(t: TestServer, { coordinator }: Cast) {
	return { params: (await newBusiness(t, coordinator)).params }
}

async function colleague(t: TestServer, { coordinator, member }: Cast) {
	const chain = await newBusiness(t, coordinator)
	await bringInto(t, chain, member)
	return { params: { ...chain.params, userId: member.id } }
}

async function claim(t: TestServer, cast: Cast) {
	return {
		params: await claimNew(t, cast, await newBusiness(t, cast.member))
	}
}

function authority(
	_: TestServer,
	{ params, authority: { membershipId } }: Cast
) {
	return { params: { ...params, membershipId } }
}

export const examples = [
	example(listMyOrganisations),
	example(createBusiness, () => ({ body: { name: 'Copper Kettle' } })),
	example(renameBusiness, async (t, cast) => ({
		...(await business(t, cast)),
		body: { name: 'Brass Kettle' }
	})),
	example(listColleagues, business),
	example(listCoverage, business),
	example(inviteColleague, async (t, cast) => ({
		...(await business(t, cast)),
		body: { email: 'sam@example.com' }
	})),
	example(withdrawColleagueInvitation, async (t, { coordinator, member }) => {
		const chain = await newBusiness(t, coordinator)
		return {
			params: { ...chain.params, ...(await inviteTo(t, chain, member)) }
		}
	}),
	example(
		answerOrganisationInvitation,
		async (t, { coordinator, member }) => ({
			params: await inviteTo(
				t,
				await newBusiness(t, member),
				coordinator
			),
			body: { accept: true }
		})
	),
	example(setAdministrator, async (t, cast) => ({
		...(await colleague(t, cast)),
		body: { admin: true }
	})),
	example(removeColleague, colleague),
	example(dismissGap, async (t, { schemeId, authority: officer }) => {
		const force = await newForce(t, officer)
		await editMembership(t, schemeId, officer, { status: 'removed' })
		return { as: force.admin, params: { ...force.params, gapId: schemeId } }
	}),
	example(getAffiliation, authority),
	example(setHolding, (t, cast) => ({
		...authority(t, cast),
		body: { organisationId: null }
	})),
	example(listWaitingClaims),
	example(listPremisesClaims, claim),
	example(claimPremises, async (t, cast) => {
		const { params, coordinator } = cast
		const { id } = await t.call(coordinator, createPremises, {
			params,
			body: { name: 'The Wool Loft' }
		})
		return {
			params: { ...params, premisesId: id },
			body: (await business(t, cast)).params
		}
	}),
	example(confirmClaim, claim),
	example(endClaim, claim),
	example(listSchemeOrganisations),
	example(trustOrganisation, async (t, cast) => ({
		params: {
			...cast.params,
			...(await newForce(t, cast.authority)).params
		},
		body: { trusted: true }
	}))
]

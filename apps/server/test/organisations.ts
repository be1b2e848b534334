import {
	listHandoverRequests,
	startHandover
} from '@crime-watch/contract/handovers'
import { claimPremises, setHolding } from '@crime-watch/contract/holdings'
import { londonDay, shift } from '@crime-watch/contract/london'
import {
	answerOrganisationInvitation,
	createBusiness,
	inviteColleague,
	listMyOrganisations
} from '@crime-watch/contract/organisations'
import { createPremises } from '@crime-watch/contract/premises'
import type { Input } from '@crime-watch/contract/route'

import {
	type Cast,
	type TestMember,
	type TestPerson,
	newPerson
} from './cast.ts'
import type { TestServer } from './server.ts'

let made = 0

export interface TestOrganisation {
	id: string
	admin: TestPerson
	params: { organisationId: string }
}

export async function newForce(
	t: TestServer,
	...people: TestPerson[]
): Promise<TestOrganisation> {
	const admin = await newPerson(t)
	const forceId = `force-${++made}`
	await t.operate('set-force', forceId, `Shire ${made} Police`)
	await t.operate('appoint-administrator', 'force', forceId, admin.email)
	const id = (await t.call(admin, listMyOrganisations)).items[0]?.id ?? ''
	const force = { id, admin, params: { organisationId: id } }
	for (const person of people) await bringInto(t, force, person)
	return force
}

export async function newBusiness(
	t: TestServer,
	admin: TestPerson,
	name = 'Copper Kettle'
): Promise<TestOrganisation> {
	const { id } = await t.call(admin, createBusiness, { body: { name } })
	return { id, admin, params: { organisationId: id } }
}

export async function inviteTo(
	t: TestServer,
	{ id, admin, params }: TestOrganisation,
	person: TestPerson
) {
	await t.call(admin, inviteColleague, {
		params,
		body: { email: person.email }
	})
	const { invitations } = await t.call(person, listMyOrganisations)
	return {
		invitationId:
			invitations.find(one => one.organisation.id === id)?.id ?? ''
	}
}

export async function bringInto(
	t: TestServer,
	organisation: TestOrganisation,
	person: TestPerson
) {
	await t.call(person, answerOrganisationInvitation, {
		params: await inviteTo(t, organisation, person),
		body: { accept: true }
	})
	return person
}

export function holdFor(
	t: TestServer,
	{ schemeId }: Cast,
	member: TestMember,
	organisationId: string | null,
	by: TestPerson = member
) {
	return t.send(by, setHolding, {
		params: { schemeId, membershipId: member.membershipId },
		body: { organisationId }
	})
}

/** A new premises, claimed by the business's administrator, who must be in the scheme. */
export async function claimNew(
	t: TestServer,
	{ params, coordinator }: Cast,
	business: TestOrganisation,
	name = 'Kettle, Market Row'
) {
	const { id: premisesId } = await t.call(coordinator, createPremises, {
		params,
		body: { name }
	})
	const { id: claimId } = await t.call(business.admin, claimPremises, {
		params: { ...params, premisesId },
		body: business.params
	})
	return { ...params, premisesId, claimId }
}

export function inDays(t: TestServer, days: number) {
	return londonDay(shift(t.clock.now(), { days }))
}

export function plan(
	t: TestServer,
	successor: TestPerson,
	casts: Cast[],
	rest: Partial<Input<typeof startHandover>['body']> = {}
) {
	return {
		body: {
			successorEmail: successor.email,
			schemeIds: casts.map(cast => cast.schemeId),
			endsOn: inDays(t, 14),
			...rest
		}
	}
}

export async function requestIn(t: TestServer, { params, coordinator }: Cast) {
	const { items } = await t.call(coordinator, listHandoverRequests, {
		query: params
	})
	return items[0]
}

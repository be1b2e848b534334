import { toNormalised } from 'postcode'
import { z } from 'zod'

import { flag, id, line, search, version } from './fields.ts'
import { fold } from './fold.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { type Holder, type Party, may, whyNot, whyNotManage } from './policy.ts'
import { role } from './roles.ts'
import { route } from './route.ts'

export const premisesName = line(120).min(1)

/** Two names with the same key are the same premises. */
export function premisesKey(name: string): string {
	return fold(name).replace(/\s+/g, ' ').trim()
}

/** Forgives case, spacing, punctuation and O or I typed for the last part's digit. */
function tidyPostcode(typed: string): string {
	const bare = typed
		.normalize('NFKC')
		.toUpperCase()
		.replace(/[\s.,\p{Pd}\p{Cf}]/gu, '')
		.replace(/O(?=[A-Z]{2}$)/, '0')
		.replace(/I(?=[A-Z]{2}$)/, '1')
	return toNormalised(bare) ?? typed.trim()
}

const postcode = z
	.string()
	.max(20, { abort: true })
	.overwrite(tidyPostcode)
	.refine(
		text => text === '' || toNormalised(text) !== null,
		'Enter a full UK postcode, such as AB1 2CD.'
	)

const phone = line(30).refine(
	text => text === '' || /^\+?\d{7,15}$/.test(text.replace(/[ ().-]/g, '')),
	'Enter a phone number, such as 01632 960123.'
)

/** A premises as it is named beside a person. */
export const workplace = z.object({
	id,
	name: z.string(),
	/** Whether that person manages it. */
	manager: z.boolean()
})
export type Workplace = z.infer<typeof workplace>

const premises = z.object({
	id,
	schemeId: id,
	name: z.string(),
	address: z.string(),
	postcode: z.string(),
	/** Null unless the viewer manages members or works there. */
	phone: z.string().nullable(),
	staffCount: z.number(),
	/** The viewer's own place there. */
	mine: z.enum(['manager', 'staff']).nullable(),
	version
})
export type Premises = z.infer<typeof premises>

const staffMember = z.object({
	membershipId: id,
	person,
	role,
	suspended: z.boolean(),
	manager: z.boolean(),
	/** Whether they manage this premises or any other. */
	managesAny: z.boolean(),
	/** Whether they work at another of the scheme's premises too. */
	worksElsewhere: z.boolean()
})
export type StaffMember = z.infer<typeof staffMember>

type Actor = Party & Holder

/** Why the actor may not attach this person to a premises. */
export function whyNotAttach(
	actor: Actor,
	member: Pick<Party, 'userId' | 'role'> & { premises: readonly Workplace[] }
): string | null {
	return whyNotManage(actor, {
		userId: member.userId,
		role: member.role,
		permissions: [],
		premisesManager: member.premises.some(place => place.manager)
	})
}

function whyNotManageStaff(actor: Actor, staff: StaffMember): string | null {
	return whyNotManage(actor, {
		userId: staff.person.id,
		role: staff.role,
		permissions: [],
		premisesManager: staff.managesAny
	})
}

/** Over its own staff, a premises' manager stands where `member_manage` would. */
export function whyNotDetach(
	actor: Actor,
	staff: StaffMember,
	{ mine }: Pick<Premises, 'mine'>
): string | null {
	return whyNotManageStaff(
		mine === 'manager'
			? { ...actor, permissions: ['member_manage'] }
			: actor,
		staff
	)
}

export function whyNotChangeHands(
	actor: Actor,
	staff: readonly StaffMember[]
): string | null {
	return (
		whyNot(actor, 'manageMembers') ??
		(staff.some(one => whyNotManageStaff(actor, one))
			? 'Only a Coordinator can do this, because its staff include someone whom you cannot manage.'
			: null)
	)
}

/** Whether the actor may invite its staff, and see those who are suspended. */
export function looksAfterStaff(
	actor: Holder,
	{ mine }: Pick<Premises, 'mine'>
): boolean {
	return mine === 'manager' || may(actor, 'manageMembers')
}

/** A premises manager's staff are in the scheme only because they work there. */
export function detachingEndsAccess(
	actor: Holder,
	staff: Pick<StaffMember, 'worksElsewhere'>
): boolean {
	return !may(actor, 'manageMembers') && !staff.worksElsewhere
}

/** When a premises changes hands, Coordinators, Authorities and those who work elsewhere stay. */
export function leavesWithPremises(
	staff: Pick<StaffMember, 'role' | 'worksElsewhere'>
): boolean {
	return staff.role === 'member' && !staff.worksElsewhere
}

export function whyNotAppoint(actor: Holder): string | null {
	return (
		whyNot(actor, 'runScheme') &&
		'Only a Coordinator can appoint or stand down a premises manager.'
	)
}

/** Deleting a premises detaches its staff, and only a Coordinator may detach a manager. */
export function whyNotDelete(
	actor: Holder,
	staff: readonly StaffMember[]
): string | null {
	return (
		whyNot(actor, 'manageMembers') ??
		(staff.some(one => one.managesAny) && !may(actor, 'runScheme')
			? 'Only a Coordinator can do this, because its staff include a premises manager.'
			: null)
	)
}

const details = z.object({
	name: premisesName,
	address: line(200),
	postcode,
	phone
})

export const listPremises = route({
	method: 'GET',
	path: '/schemes/:schemeId/premises',
	summary: 'The scheme’s premises, by name',
	access: 'member',
	topics: ['premises'],
	query: pageQuery.extend({
		q: search.optional(),
		/** Only those that the caller manages. */
		managed: flag.optional()
	}),
	reply: pageOf(premises)
})

export const getPremises = route({
	method: 'GET',
	path: '/schemes/:schemeId/premises/:premisesId',
	summary: 'One premises, with its staff',
	access: 'member',
	topics: ['premises', 'members'],
	reply: premises.extend({ staff: z.array(staffMember) })
})

export const createPremises = route({
	method: 'POST',
	path: '/schemes/:schemeId/premises',
	summary: 'Add a premises',
	access: 'manageMembers',
	logs: true,
	topics: ['premises'],
	body: details.partial({ address: true, postcode: true, phone: true }),
	reply: premises
})

export const editPremises = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/premises/:premisesId',
	summary: 'Change a premises’ details',
	access: 'manageMembers',
	logs: true,
	topics: ['premises', 'members'],
	body: details.extend({ version }).partial(),
	reply: premises
})

export const deletePremises = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/premises/:premisesId',
	summary: 'Take a premises off the list. Its staff stay in the scheme',
	access: 'manageMembers',
	logs: true,
	topics: ['premises', 'members']
})

export const changeHands = route({
	method: 'POST',
	path: '/schemes/:schemeId/premises/:premisesId/changed-hands',
	summary:
		'Detach all of a premises’ staff, ending the access of those who work only there',
	access: 'manageMembers',
	logs: true,
	topics: ['premises', 'members', 'invites'],
	reply: z.object({ removed: z.number(), kept: z.number() })
})

export const attachStaff = route({
	method: 'PUT',
	path: '/schemes/:schemeId/premises/:premisesId/staff/:membershipId',
	summary: 'Attach a member to a premises, or change whether they manage it',
	access: 'manageMembers',
	logs: true,
	topics: ['premises', 'members'],
	body: z.object({ manager: z.boolean().optional() })
})

export const detachStaff = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/premises/:premisesId/staff/:membershipId',
	summary: 'Detach a member from a premises',
	access: 'member',
	logs: true,
	topics: ['premises', 'members'],
	reply: z.object({ accessEnded: z.boolean() })
})

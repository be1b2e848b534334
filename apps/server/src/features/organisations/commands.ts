import { sql } from 'kysely'

import { londonDay } from '@crime-watch/contract/london'
import { ORGANISATION_KINDS } from '@crime-watch/contract/organisations'
import { displayName } from '@crime-watch/contract/people'

import type { Change } from '#access/change'
import type { Command } from '#access/feature'
import { newId } from '#access/ids'
import { verifiedUserId } from '#access/people'
import { badField } from '#access/refusal'
import { OPERATOR, write } from '#access/write'
import { findForce } from '#features/forces'
import { alertPerson } from '#features/notices'

import { APPOINTED, CREATED } from './activities.ts'
import { enlist } from './join.ts'

const APPOINT_USAGE =
	'appoint-administrator force FORCE-ID EMAIL, or appoint-administrator council "NAME" EMAIL'

/** The force or council that the operator names, which is set up if it is new. */
async function publicBody(
	change: Change,
	kind: 'force' | 'council',
	given: string
): Promise<{ id: string; name: string }> {
	const { trx } = change
	const name =
		kind === 'force'
			? (await findForce(trx, given))?.name
			: displayName.safeParse(given).data
	if (!name)
		throw badField(
			'name',
			kind === 'force'
				? 'No force has that id. list-forces shows them.'
				: 'Give the council’s name, in 80 characters or fewer.'
		)
	const known = await trx
		.selectFrom('organisations')
		.select(['id', 'name'])
		.where('kind', '=', kind)
		.where(
			sql<boolean>`("forceId" = ${given} or lower(name) = lower(${name}))`
		)
		.executeTakeFirst()
	if (known) return known
	const id = newId()
	await trx
		.insertInto('organisations')
		.values({
			id,
			kind,
			name,
			forceId: kind === 'force' ? given : null,
			createdAt: change.now
		})
		.execute()
	change.log(CREATED, { schemeId: null, targetId: id })
	return { id, name }
}

const appointAdministrator: Command = {
	name: 'appoint-administrator',
	usage: 'appoint-administrator force|council FORCE-ID|"NAME" EMAIL',
	summary:
		'Give a police force or a council an administrator, setting it up if it is new',
	async run(server, [kind, given, email, ...extra]) {
		if (
			(kind !== 'force' && kind !== 'council') ||
			!given ||
			!email ||
			extra.length > 0
		)
			throw badField(
				'kind',
				`Say which organisation and who: ${APPOINT_USAGE}`
			)
		return await write(server, OPERATOR, async change => {
			const userId = await verifiedUserId(
				change.trx,
				email.trim().toLowerCase()
			)
			if (!userId)
				throw badField(
					'email',
					`No account has verified the address ${email}. Ask them to do that first.`
				)
			const { id, name } = await publicBody(change, kind, given)
			await enlist(change, id, userId, true)
			change.log(APPOINTED, {
				schemeId: null,
				targetId: id,
				subjectId: userId
			})
			await alertPerson(change, {
				userId,
				type: 'organisation',
				targetId: id,
				occasion: `appointed ${change.now}`,
				text: 'You are now an administrator of your organisation'
			})
			return `${email} is now an administrator of ${name}.`
		})
	}
}

const listOrganisations: Command = {
	name: 'list-organisations',
	usage: 'list-organisations',
	summary:
		'List the forces, councils and businesses, with their administrators',
	async run({ db }) {
		const rows = await db
			.selectFrom('organisations')
			.leftJoin(
				'organisationPeople',
				'organisationId',
				'organisations.id'
			)
			.leftJoin('users', 'users.id', 'userId')
			.select([
				'kind',
				'name',
				sql<number>`count(users.id)`.as('people'),
				sql<
					string | null
				>`string_agg(email, ', ' order by email) filter (where admin)`.as(
					'administrators'
				)
			])
			.groupBy('organisations.id')
			.orderBy('kind', 'desc')
			.orderBy('name')
			.execute()
		const lines = rows.map(
			({ kind, name, people, administrators }) =>
				`${ORGANISATION_KINDS[kind].padEnd(13)} ${name.padEnd(42)} ${String(people).padStart(4)}  ${administrators ?? 'no administrator'}`
		)
		return lines.join('\n') || 'There are no organisations.'
	}
}

const needsCoordinator: Command = {
	name: 'needs-coordinator',
	usage: 'needs-coordinator',
	summary:
		'List the schemes with no Coordinator, or whose last has left their organisation',
	async run({ db }) {
		const rows = await db
			.selectFrom('strandedLeavers')
			.innerJoin('memberships', 'memberships.id', 'membershipId')
			.innerJoin('schemes', 'schemes.id', 'schemeId')
			.innerJoin('users', 'users.id', 'userId')
			.select(['slug', 'email', 'reportedAt'])
			.where('closedAt', 'is', null)
			.orderBy('reportedAt')
			.execute()
		const abandoned = await db
			.selectFrom('schemes')
			.select('slug')
			.where('closedAt', 'is', null)
			.where(
				sql<boolean>`not exists (
					select from memberships where "schemeId" = schemes.id
						and role = 'coordinator' and status = 'active' and "endsAt" is null
				)`
			)
			.orderBy('slug')
			.execute()
		if (rows.length + abandoned.length === 0)
			return 'No scheme is waiting for a new Coordinator.'
		return [
			...rows.map(
				({ slug, email, reportedAt }) =>
					`${slug.padEnd(32)} ${email} left on ${londonDay(reportedAt)}`
			),
			...abandoned.map(({ slug }) => `${slug.padEnd(32)} has none`),
			'Give each one with appoint-coordinator SLUG EMAIL. A leaver’s access then ends within a minute.'
		].join('\n')
	}
}

export const commands: Command[] = [
	appointAdministrator,
	listOrganisations,
	needsCoordinator
]

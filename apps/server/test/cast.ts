import { hashSync } from '@node-rs/argon2'

import { fold } from '@crime-watch/contract/fold'
import {
	type Permission,
	type Role,
	STARTING_DEFAULTS,
	defaultPermissions
} from '@crime-watch/contract/roles'
import { createScheme } from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import { newId } from '#access/ids'
import {
	type MembershipEdit,
	admit,
	changeMembership,
	findMembership
} from '#access/membership'
import { OPERATOR, write } from '#access/write'
import { startSession } from '#features/identity'

import type { SignIn, TestServer } from './server.ts'

export const PASSWORD = 'lantern otter quay 71'

const passwordHash = hashSync(PASSWORD)
const ARRANGED = activity(
	'test.arranged',
	'membership',
	'arranged {subject} for a test'
)
let made = 0

export interface TestPerson extends SignIn {
	id: string
	email: string
	displayName: string
}

export interface TestMember extends TestPerson {
	membershipId: string
}

export type Cast = Awaited<ReturnType<typeof castOf>>

/** A signed-in person whose address is verified, unless told otherwise. */
export async function newPerson(
	t: TestServer,
	{
		displayName = `Person ${++made}`,
		email = `person${++made}@example.com`,
		verified = true
	} = {}
): Promise<TestPerson> {
	const id = newId()
	const { accessToken, refreshToken } = await write(
		t.server,
		OPERATOR,
		async change => {
			await change.trx
				.insertInto('users')
				.values({
					id,
					email,
					displayName,
					nameKey: fold(displayName),
					passwordHash,
					emailVerifiedAt: verified ? change.now : null,
					createdAt: change.now
				})
				.execute()
			return await startSession(change, id, undefined)
		}
	)
	return { id, email, displayName, accessToken, refreshToken }
}

/** Puts someone in a scheme, with their role's defaults unless given others. */
export async function enrol(
	t: TestServer,
	schemeId: string,
	person: TestPerson,
	role: Role = 'member',
	permissions?: Permission[]
): Promise<TestMember> {
	const membership = await write(t.server, OPERATOR, change =>
		admit(
			change,
			{
				schemeId,
				userId: person.id,
				role,
				permissions:
					permissions ?? defaultPermissions(role, STARTING_DEFAULTS)
			},
			ARRANGED
		)
	)
	return { ...person, membershipId: membership.id }
}

export function editMembership(
	t: TestServer,
	schemeId: string,
	person: TestPerson,
	edit: MembershipEdit
) {
	return write(t.server, OPERATOR, async change => {
		await change.lock([schemeId])
		const before = await findMembership(change, schemeId, person.id)
		if (!before) throw new Error('That person is not in the scheme')
		return await changeMembership(change, before, edit, ARRANGED)
	})
}

/** A new scheme with one person in each role. */
export async function castOf(t: TestServer, name = 'Riverside Shops') {
	const founder = await newPerson(t, { displayName: 'Cora Dunn' })
	const scheme = await t.call(founder, createScheme, {
		body: {
			name,
			type: 'shop',
			town: 'Avonbridge',
			slug: `scheme-${++made}`
		}
	})
	const schemeId = scheme.id
	const { id } = await t.db
		.selectFrom('memberships')
		.select('id')
		.where('schemeId', '=', schemeId)
		.executeTakeFirstOrThrow()
	return {
		scheme,
		schemeId,
		params: { schemeId },
		coordinator: { ...founder, membershipId: id },
		authority: await enrol(
			t,
			schemeId,
			await newPerson(t, { displayName: 'Arun Thorne' }),
			'authority'
		),
		member: await enrol(
			t,
			schemeId,
			await newPerson(t, { displayName: 'Mel Brook' })
		)
	}
}

/** The six digits in the subject of the latest code sent to an address. */
export async function emailedCode(
	t: TestServer,
	address: string
): Promise<string> {
	const codes = (await t.mailTo(address)).flatMap(
		letter => letter.subject?.match(/^\d{6}/) ?? []
	)
	const code = codes.at(-1)
	if (!code) throw new Error(`No code was emailed to ${address}`)
	return code
}

import {
	type MemberEdit,
	getMember,
	updateMember
} from '@crime-watch/contract/members'
import { listNotices } from '@crime-watch/contract/notices'
import type { Permission, Role } from '@crime-watch/contract/roles'

import { type TestMember, castOf, enrol, newPerson } from './cast.ts'
import type { SignIn, TestServer } from './server.ts'

/** A cast, with a Member who holds only `member_manage` and short ways to act on its members. */
export async function managedCast(t: TestServer) {
	const cast = await castOf(t)
	const at = ({ membershipId }: TestMember) => ({
		...cast.params,
		membershipId
	})
	const add = async (
		displayName: string,
		role: Role = 'member',
		permissions?: Permission[]
	) =>
		enrol(
			t,
			cast.schemeId,
			await newPerson(t, { displayName }),
			role,
			permissions
		)
	return {
		...cast,
		manager: await add('Gina Marsh', 'member', ['member_manage']),
		at,
		add,
		patch: (
			actor: SignIn,
			subject: TestMember,
			body: MemberEdit & { version?: number }
		) => t.send(actor, updateMember, { params: at(subject), body }),
		read: (subject: TestMember) =>
			t.call(cast.coordinator, getMember, { params: at(subject) }),
		noticesOf: async (person: SignIn) =>
			(await t.call(person, listNotices)).items
	}
}

import {
	countMembers,
	exportMembers,
	getMember,
	listAccess,
	listMemberHistory,
	listMembers,
	removeMember,
	updateMember,
	updateMembers
} from '@crime-watch/contract/members'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import type { TestServer } from '#test/server'

function aMember(_: TestServer, { params, member }: Cast) {
	return { params: { ...params, membershipId: member.membershipId } }
}

export const examples = [
	example(listMembers),
	example(countMembers),
	example(exportMembers),
	example(listAccess),
	example(getMember, aMember),
	example(listMemberHistory, aMember),
	example(removeMember, aMember),
	example(updateMember, (t, cast) => ({
		...aMember(t, cast),
		body: { role: 'authority' as const }
	})),
	example(updateMembers, (_, { params, member }) => ({
		params,
		body: {
			membershipIds: [member.membershipId],
			edit: { status: 'suspended' as const }
		}
	}))
]

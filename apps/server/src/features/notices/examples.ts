import { listNotices, readNotice } from '@crime-watch/contract/notices'

import { OPERATOR, write } from '#access/write'
import { example } from '#test/example'

import { tellMembers } from './tell.ts'

export const examples = [
	example(listNotices),
	example(readNotice, async (t, { schemeId, member }) => {
		await write(t.server, OPERATOR, change =>
			tellMembers(change, {
				schemeId,
				userIds: [member.id],
				text: 'You are now a Member.'
			})
		)
		const { items } = await t.call(member, listNotices)
		return { as: member, params: { noticeId: items[0].id } }
	})
]

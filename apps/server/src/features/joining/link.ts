import {
	getJoinLink,
	replaceJoinLink,
	setJoinLink
} from '@crime-watch/contract/joining'
import { whyNot } from '@crime-watch/contract/policy'

import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { refuseIf } from '#access/refusal'

import { LINK_REPLACED, LINK_SET } from './activities.ts'
import { loadJoinLink, newToken } from './tokens.ts'

export const managingLink: Endpoint[] = [
	answers(getJoinLink, ({ server, db, standing }) =>
		loadJoinLink(server, db, standing.schemeId)
	),

	writes(setJoinLink, async (change, { server, standing, body }) => {
		const { schemeId } = standing
		if (body.onHomepage !== undefined)
			refuseIf(whyNot(standing, 'runScheme'))
		await change.trx
			.insertInto('joinLinks')
			.values({ schemeId, ...newToken(server.keys), ...body })
			.onConflict(clash =>
				clash.column('schemeId').doUpdateSet({ schemeId, ...body })
			)
			.execute()
		change.log(LINK_SET, { schemeId, targetId: schemeId, detail: body })
		return await loadJoinLink(server, change.trx, schemeId)
	}),

	writes(replaceJoinLink, async (change, { server, standing }) => {
		const { schemeId } = standing
		const token = newToken(server.keys)
		await change.trx
			.insertInto('joinLinks')
			.values({ schemeId, ...token })
			.onConflict(clash => clash.column('schemeId').doUpdateSet(token))
			.execute()
		change.log(LINK_REPLACED, { schemeId, targetId: schemeId })
		return await loadJoinLink(server, change.trx, schemeId)
	})
]

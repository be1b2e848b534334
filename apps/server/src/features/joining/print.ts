import {
	type LinkedScheme,
	printPoster,
	printSlips
} from '@crime-watch/contract/joining'

import { type Endpoint, answers } from '#access/http/endpoint'
import { conflict } from '#access/refusal'
import { invitesWithCodes, loadInviter } from '#features/invites'
import type { Db } from '#platform/database/tables'

import { POSTER_PRINTED, SLIPS_PRINTED } from './activities.ts'
import { drawPoster } from './poster.ts'
import { drawSlips } from './slips.ts'
import { loadJoinLink } from './tokens.ts'

function describeScheme(db: Db, schemeId: string): Promise<LinkedScheme> {
	return db
		.selectFrom('schemes')
		.select(['name', 'type', 'town'])
		.where('id', '=', schemeId)
		.executeTakeFirstOrThrow()
}

export const printing: Endpoint[] = [
	answers(
		printPoster,
		async ({ server, db, params: { schemeId }, write }) => {
			const url = await write(async change => {
				const link = await loadJoinLink(server, change.trx, schemeId)
				if (!link.url)
					throw conflict(
						'link_off',
						'Switch the join link on before you print its poster.'
					)
				change.log(POSTER_PRINTED, { schemeId, targetId: schemeId })
				return link.url
			})
			return {
				filename: 'joining-poster.pdf',
				content: await drawPoster(
					await describeScheme(db, schemeId),
					url
				)
			}
		}
	),

	answers(printSlips, async ({ db, params: { schemeId }, body, write }) => {
		const invites = await write(async (change, { standing }) => {
			const inviter = await loadInviter(change.trx, standing)
			const open = await invitesWithCodes(change, inviter, body)
			if (open.length === 0)
				throw conflict(
					'no_codes',
					'None of those invitations has a working code that you can see. Resend any that have expired.'
				)
			change.log(SLIPS_PRINTED, {
				schemeId,
				targetId: schemeId,
				detail: { count: open.length }
			})
			return open
		})
		const { name } = await describeScheme(db, schemeId)
		return {
			filename: 'invitation-slips.pdf',
			content: await drawSlips(name, invites)
		}
	})
]

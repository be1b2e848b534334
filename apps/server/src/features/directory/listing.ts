import {
	VERIFY_BEFORE_LISTING,
	getListing,
	setListing
} from '@crime-watch/contract/directory'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { conflict } from '#access/refusal'
import { loadScheme } from '#features/schemes'

import { listedSchemes } from './queries.ts'

const LISTED = activity(
	'scheme.listed',
	'scheme',
	'listed the scheme in the directory'
)
const UNLISTED = activity(
	'scheme.unlisted',
	'scheme',
	'took the scheme out of the directory'
)

async function list({ trx }: Change, schemeId: string): Promise<void> {
	if (!(await loadScheme(trx, schemeId)).verifiedAt)
		throw conflict('not_verified', VERIFY_BEFORE_LISTING)
	await trx
		.insertInto('listings')
		.values({ schemeId })
		.onConflict(clash => clash.doNothing())
		.execute()
}

export async function unlist({ trx }: Change, schemeId: string): Promise<void> {
	await trx.deleteFrom('listings').where('schemeId', '=', schemeId).execute()
}

export const listing: Endpoint[] = [
	answers(getListing, async ({ db, standing }) => ({
		listed: !!(await listedSchemes(db)
			.select('id')
			.where('id', '=', standing.schemeId)
			.executeTakeFirst())
	})),

	writes(
		setListing,
		async (change, { standing: { schemeId }, body }) => {
			await (body.listed ? list : unlist)(change, schemeId)
			change.log(body.listed ? LISTED : UNLISTED, {
				schemeId,
				targetId: schemeId
			})
			return body
		},
		{ locks: true }
	)
]

import {
	type Homepage,
	getHomepage,
	saveHomepage
} from '@crime-watch/contract/homepage'
import { may } from '@crime-watch/contract/policy'

import { activity } from '#access/activity'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { assertVersion } from '#access/refusal'
import type { Standing } from '#access/standing'
import {
	type Viewing,
	replaceAttachments,
	withThumbnail
} from '#features/attachments'
import { loadScheme } from '#features/schemes'
import type { Db } from '#platform/database/tables'

import {
	ITEM_TYPE,
	type Stored,
	homepages,
	joinUrl,
	logoPath,
	pagePath
} from './queries.ts'

const EDITED = activity('homepage.edited', 'homepage', 'edited the public page')
const PUBLISHED = activity(
	'homepage.published',
	'homepage',
	'published the public page'
)
const TAKEN_DOWN = activity(
	'homepage.unpublished',
	'homepage',
	'took the public page down'
)

const BLANK = {
	headline: '',
	about: '',
	contactLine: '',
	notices: [],
	logos: [],
	published: false,
	version: 0
}

function mayRead(standing: Standing, { published }: Stored): boolean {
	return published || may(standing, 'runScheme')
}

async function visibleHomepage(db: Db, standing: Standing): Promise<Stored> {
	const { schemeId } = standing
	const stored = await homepages(db)
		.where('schemeId', '=', schemeId)
		.executeTakeFirst()
	return stored && mayRead(standing, stored) ? stored : { ...BLANK, schemeId }
}

async function present(
	db: Db,
	call: Viewing & { standing: Standing }
): Promise<Homepage> {
	const page = await visibleHomepage(db, call.standing)
	const { slug } = await loadScheme(db, page.schemeId)
	const [logo] = page.logos
	return {
		...page,
		logo: logo ? withThumbnail(call, logo) : null,
		logoPath: logoPath(slug, page),
		joinUrl: mayRead(call.standing, page)
			? await joinUrl(call.server, db, page.schemeId)
			: null,
		url: call.server.config.publicUrl + pagePath(slug)
	}
}

export const endpoints: Endpoint[] = [
	answers(getHomepage, call => present(call.db, call)),

	writes(
		saveHomepage,
		async (change, call) => {
			const { logoId, version, ...edit } = call.body
			const before = await visibleHomepage(change.trx, call.standing)
			assertVersion(before.version, version)
			const {
				schemeId,
				headline,
				about,
				contactLine,
				notices,
				published
			} = { ...before, ...edit }
			const row = {
				schemeId,
				headline,
				about,
				contactLine,
				notices,
				published,
				version: before.version + 1
			}
			await change.trx
				.insertInto('homepages')
				.values(row)
				.onConflict(clash => clash.column('schemeId').doUpdateSet(row))
				.execute()
			// Only a fresh upload can be claimed, so no gallery or profile photo can become the logo.
			if (logoId !== undefined)
				await replaceAttachments(
					change,
					{ itemType: ITEM_TYPE, itemId: schemeId, schemeId },
					logoId ? [logoId] : [],
					{
						field: 'logoId',
						imagesOnly: true
					}
				)
			const switched = published ? PUBLISHED : TAKEN_DOWN
			change.log(published === before.published ? EDITED : switched, {
				schemeId,
				targetId: schemeId
			})
			return await present(change.trx, call)
		},
		{ locks: true }
	)
]

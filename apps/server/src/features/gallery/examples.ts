import {
	approveEntry,
	createEntry,
	editEntry,
	listGallery,
	listGalleryVenues,
	openEntry,
	removeEntry
} from '@crime-watch/contract/gallery'
import {
	recheckEntries,
	searchGalleries
} from '@crime-watch/contract/gallery-search'
import {
	listShares,
	shareEntry,
	withdrawShare
} from '@crime-watch/contract/gallery-sharing'

import { type Cast, castOf } from '#test/cast'
import { example } from '#test/example'
import { A_BAN, addEntry, linkGalleries, share } from '#test/gallery'
import type { TestServer } from '#test/server'

async function aProposal(t: TestServer, { schemeId, member }: Cast) {
	const { params } = await addEntry(t, member, schemeId)
	return { params }
}

async function aShareable(t: TestServer, cast: Cast) {
	const other = await castOf(t, 'Wharf Pubs')
	await linkGalleries(t, cast, other)
	return { other, entry: await addEntry(t, cast.coordinator, cast.schemeId) }
}

export const examples = [
	example(listGallery),
	example(listGalleryVenues),
	example(openEntry, aProposal),
	example(createEntry, (_, { params }) => ({ params, body: A_BAN })),
	example(editEntry, async (t, cast) => ({
		...(await aProposal(t, cast)),
		body: A_BAN
	})),
	example(approveEntry, async (t, cast) => ({
		...(await aProposal(t, cast)),
		body: {}
	})),
	example(removeEntry, aProposal),
	example(searchGalleries, async (t, cast) => {
		await aProposal(t, cast)
		return { query: { q: A_BAN.name } }
	}),
	example(recheckEntries, () => ({ body: { entries: [] } })),
	example(listShares, aProposal),
	example(shareEntry, async (t, cast) => {
		const { entry, other } = await aShareable(t, cast)
		return {
			params: entry.params,
			body: { schemeIds: [other.schemeId], reason: 'Seen nearby.' }
		}
	}),
	example(withdrawShare, async (t, cast) => {
		const { entry, other } = await aShareable(t, cast)
		return { params: await share(t, cast.coordinator, entry, other) }
	})
]

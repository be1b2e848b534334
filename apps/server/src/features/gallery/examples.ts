import {
	approveEntry,
	createEntry,
	editEntry,
	listGallery,
	listGalleryVenues,
	openEntry,
	removeEntry
} from '@crime-watch/contract/gallery'

import type { Cast } from '#test/cast'
import { example } from '#test/example'
import { A_BAN, addEntry } from '#test/gallery'
import type { TestServer } from '#test/server'

async function aProposal(t: TestServer, { schemeId, member }: Cast) {
	const { params } = await addEntry(t, member, schemeId)
	return { params }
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
	example(removeEntry, aProposal)
]

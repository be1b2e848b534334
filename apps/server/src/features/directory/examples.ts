import {
	askForAccess,
	askListedScheme,
	getListing,
	listDirectory,
	listDirectoryAreas,
	setListing
} from '@crime-watch/contract/directory'

import { newPerson } from '#test/cast'
import { example } from '#test/example'
import { newOfficer } from '#test/officers'

const body = { listed: true }

export const examples = [
	example(getListing),
	example(setListing, (_, { params }) => ({ params, body })),
	example(listDirectory),
	example(listDirectoryAreas),
	example(askListedScheme, async (t, { params, coordinator }) => {
		await t.call(coordinator, setListing, { params, body })
		return {
			params,
			as: await newPerson(t),
			body: { premises: 'The Wool Loft' }
		}
	}),
	example(askForAccess, async (t, { scheme }) => ({
		as: await newOfficer(t),
		body: { slug: scheme.slug }
	}))
]

import {
	closeScheme,
	createScheme,
	editScheme,
	handOverScheme,
	listCoordinators,
	reopenScheme
} from '@crime-watch/contract/schemes'

import { example } from '#test/example'

export const examples = [
	example(createScheme, (_, { scheme }) => ({
		body: {
			name: 'Quay Pubs',
			type: 'pub',
			town: 'Avonbridge',
			slug: `${scheme.slug}-pubs`
		}
	})),
	example(editScheme, (_, { params }) => ({
		params,
		body: { town: 'Eastmere' }
	})),
	example(listCoordinators),
	example(handOverScheme, (_, { params, member }) => ({
		params,
		body: { membershipId: member.membershipId }
	})),
	example(closeScheme),
	example(reopenScheme, async (t, { params, coordinator }) => {
		await t.call(coordinator, closeScheme, { params, body: {} })
		return { params }
	})
]

import {
	arrangeScheme,
	getSchemeGrouping,
	setSchemeGrouping
} from '@crime-watch/contract/my-schemes'

import { example } from '#test/example'

export const examples = [
	example(arrangeScheme, (_, { params }) => ({
		params,
		body: { favourite: true }
	})),
	example(getSchemeGrouping),
	example(setSchemeGrouping, () => ({ body: { grouping: 'town' as const } }))
]

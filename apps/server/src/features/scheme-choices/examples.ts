import { arrangeScheme } from '@crime-watch/contract/my-schemes'

import { example } from '#test/example'

export const examples = [
	example(arrangeScheme, (_, { params }) => ({
		params,
		body: { favourite: true }
	}))
]

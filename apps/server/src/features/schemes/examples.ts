import { createScheme } from '@crime-watch/contract/schemes'

import { example } from '#test/example'

export const examples = [
	example(createScheme, (_, { scheme }) => ({
		body: {
			name: 'Quay Pubs',
			type: 'pub',
			town: 'Avonbridge',
			slug: `${scheme.slug}-pubs`
		}
	}))
]

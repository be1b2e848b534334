import { getHomepage, saveHomepage } from '@crime-watch/contract/homepage'

import { example } from '#test/example'

export const examples = [
	example(getHomepage),
	example(saveHomepage, (_, { params }) => ({
		params,
		body: { headline: 'Safer together' }
	}))
]

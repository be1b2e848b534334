import { checkRows, previewList } from '@crime-watch/contract/contact-lists'

import { example } from '#test/example'

export const examples = [
	example(previewList, (_, { params }) => ({
		params,
		body: 'sam@example.com'
	})),
	example(checkRows, (_, { params }) => ({
		params,
		body: { items: [{ email: 'sam@example.com' }] }
	}))
]

import {
	acceptLink,
	askToLink,
	directLink,
	endLink,
	listLinks
} from '@crime-watch/contract/links'

import { type Cast, castOf } from '#test/cast'
import { example } from '#test/example'
import { linkSchemes } from '#test/links'
import type { TestServer } from '#test/server'

async function linked(t: TestServer, cast: Cast) {
	const linkId = await linkSchemes(t, cast, await castOf(t, 'Wharf Pubs'))
	return { params: { ...cast.params, linkId } }
}

export const examples = [
	example(listLinks),
	example(askToLink, async (t, { params }) => ({
		params,
		body: { slug: (await castOf(t, 'Wharf Pubs')).scheme.slug }
	})),
	example(acceptLink, async (t, { params, scheme }) => {
		const other = await castOf(t, 'Wharf Pubs')
		const { id } = await t.call(other.coordinator, askToLink, {
			params: other.params,
			body: { slug: scheme.slug }
		})
		return { params: { ...params, linkId: id }, body: {} }
	}),
	example(directLink, async (t, cast) => ({
		...(await linked(t, cast)),
		body: { sends: false }
	})),
	example(endLink, linked)
]

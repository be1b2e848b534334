import { acceptLink, askToLink } from '@crime-watch/contract/links'

import type { Cast } from './cast.ts'
import type { TestServer } from './server.ts'

/** Links two schemes both ways, and gives the link's id. */
export async function linkSchemes(t: TestServer, asker: Cast, asked: Cast) {
	const { id } = await t.call(asker.coordinator, askToLink, {
		params: asker.params,
		body: { slug: asked.scheme.slug }
	})
	await t.call(asked.coordinator, acceptLink, {
		params: { ...asked.params, linkId: id },
		body: {}
	})
	return id
}

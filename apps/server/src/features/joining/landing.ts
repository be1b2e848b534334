import type { FastifyInstance } from 'fastify'

import { sayPlace } from '@crime-watch/contract/schemes'

import type { Server } from '#access/feature'
import { WAYS_ON } from '#features/invites'
import { type Page, sendPage } from '#platform/pages/page'

import { DEAD_LINK, askPath, findLinkedScheme } from './tokens.ts'

const TEMPLATE = `<h1>Ask to join <%= it.name %></h1>
<p class="quiet"><%= it.place %></p>
<div class="card">
<p>Members use Crime Watch to warn each other and work with the police.</p>
<p class="quiet">Give your name, your premises and your email address. Someone who runs the scheme will then check your request.</p>
</div>
${WAYS_ON}`

const NO_LINK: Page = {
	title: 'This link does not work',
	template: `<h1>This link does not work</h1>
<p><%= it.message %></p>
<a class="button outline" href="/app">Go to Crime Watch</a>`,
	data: { message: DEAD_LINK }
}

export function serveLandingPage(
	http: FastifyInstance,
	{ db, keys }: Server
): void {
	http.get<{ Params: { token: string } }>(
		askPath(':token'),
		async ({ params: { token } }, reply) => {
			reply
				.header('cache-control', 'no-store')
				.header('x-robots-tag', 'noindex')
			const scheme = await findLinkedScheme(db, keys, token)
			if (!scheme) return sendPage(reply.status(404), NO_LINK)
			return sendPage(reply, {
				title: `Ask to join ${scheme.name}`,
				template: TEMPLATE,
				data: {
					name: scheme.name,
					place: sayPlace(scheme),
					path: askPath(token)
				}
			})
		}
	)
}

import type { FastifyInstance } from 'fastify'

import { NOT_FOR_REPORTS } from '@crime-watch/contract/homepage'
import { sayPlace, slug as slugSchema } from '@crime-watch/contract/schemes'

import type { Server } from '#access/feature'
import { found } from '#access/refusal'
import type { SchemeRow } from '#access/tables'
import { sendPublicImage } from '#features/attachments'
import { type Page, sendPage } from '#platform/pages/page'

import {
	type Stored,
	homepages,
	joinUrl,
	logoPath,
	pagePath
} from './queries.ts'

const TEMPLATE = `<% if (it.logo) { %><img class="logo" src="<%= it.logoPath %>" alt="" width="<%= it.logo.width %>" height="<%= it.logo.height %>"><% } %>
<hgroup><h1><%= it.name %></h1>
<p class="quiet"><%= it.place %></p></hgroup>
<% if (it.headline) { %><h2><%= it.headline %></h2><% } %>
<% if (it.about) { %><p class="typed"><%= it.about %></p><% } %>
<% if (it.joinUrl) { %><a class="button short" href="<%= it.joinUrl %>">Ask to join</a><% } %>
<% if (it.notices.length) { %><h2>Notices</h2>
<% for (const notice of it.notices) { %><div class="card"><p class="typed"><%= notice %></p></div><% } } %>
<% if (it.contactLine) { %><h2>Contact</h2><p><%= it.contactLine %></p><% } %>
<footer><p class="quiet">${NOT_FOR_REPORTS}</p>
<a class="button outline short" href="/app">Members’ sign-in</a></footer>`

const NO_PAGE: Page = {
	title: 'No such page',
	template: `<h1>No such page</h1>
<p>No scheme has published a page at this address. Check it with whoever gave it to you.</p>`,
	data: {}
}

type Published = Stored & Pick<SchemeRow, 'name' | 'type' | 'town' | 'slug'>

async function findPublished(
	{ db }: Server,
	typed: string
): Promise<Published | undefined> {
	const slug = slugSchema.safeParse(typed).data
	if (!slug) return undefined
	return await homepages(db)
		.innerJoin('schemes', 'schemes.id', 'homepages.schemeId')
		.select(['name', 'type', 'town', 'slug'])
		.where('slug', '=', slug)
		.where('published', '=', true)
		.where('closedAt', 'is', null)
		.executeTakeFirst()
}

async function publicPage(server: Server, page: Published): Promise<Page> {
	return {
		title: page.name,
		template: TEMPLATE,
		data: {
			...page,
			place: sayPlace(page),
			joinUrl: await joinUrl(server, server.db, page.schemeId),
			logo: page.logos[0],
			logoPath: logoPath(page.slug, page)
		}
	}
}

interface BySlug {
	Params: { slug: string }
}

export function servePages(http: FastifyInstance, server: Server): void {
	// A page that is taken down must go at once.
	http.addHook('onRequest', async (_, reply) => {
		reply.header('cache-control', 'no-cache')
	})
	// People type an address from a poster with or without its last slash.
	for (const path of [pagePath(':slug'), pagePath(':slug/')])
		http.get<BySlug>(path, async ({ params }, reply) => {
			const page = await findPublished(server, params.slug)
			return page
				? sendPage(reply, await publicPage(server, page))
				: sendPage(reply.status(404), NO_PAGE)
		})
	http.get<BySlug>(`${pagePath(':slug')}/logo`, async ({ params }, reply) => {
		const page = await findPublished(server, params.slug)
		return await sendPublicImage(
			server,
			reply,
			found(page?.logos[0], 'logo').id
		)
	})
}

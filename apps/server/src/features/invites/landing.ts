import type { FastifyInstance } from 'fastify'

import { ADDRESS_NEEDED } from '@crime-watch/contract/invite-replies'
import { sayCode, tidyCode } from '@crime-watch/contract/invites'
import { sayDay } from '@crime-watch/contract/london'
import { ROLE_LABELS, ROLE_MEANINGS } from '@crime-watch/contract/roles'

import type { Server } from '#access/feature'
import { Refusal } from '#access/refusal'
import { type Page, sendPage } from '#platform/pages/page'

import { joinPath } from './codes.ts'
import type { FullInvitation } from './invitations.ts'
import { sayCredentials, sayOffer } from './letter.ts'
import { type Held, lookUpCode } from './look-up.ts'
import { sentWith } from './together.ts'

/** The browser comes first: where the app is installed, the link usually opens it and never gets here. */
export const WAYS_ON = `<a class="button" href="/app<%= it.path %>">Carry on in the browser</a>
<a class="button outline" href="crimewatch://app<%= it.path %>">Open the app, if you have it</a>`

const INVITATION = `<h1>Join <%= it.schemeName %></h1>
<div class="card">
<p><strong><%= it.inviterName %></strong> has invited you to join <%= it.offer %>.</p>
<% if (it.credentials) { %><p><%= it.credentials %></p><% } %>
<p class="quiet"><%= it.meaning %></p>
<% if (it.others.length) { %><p>You can join these at the same time: <%= it.others.join(', ') %>.</p><% } %>
<% if (it.note) { %><p class="typed">“<%= it.note %>”</p><% } %>
</div>
${WAYS_ON}
<h2>On another device?</h2>
<p>Open Crime Watch there and enter this code. It works once, until <%= it.lastDay %>.</p>
<p class="code"><%= it.code %></p>`

const REFUSED = `<h1><%= it.heading %></h1>
<p><%= it.message %></p>
<% if (it.path) { %>${WAYS_ON}<% } else { %><a class="button outline" href="/app">Go to Crime Watch</a><% } %>`

function invitationPage(
	{ invite, proven }: Held,
	others: FullInvitation[],
	code: string,
	proof?: string
): Page {
	return {
		title: 'Your invitation to Crime Watch',
		template: INVITATION,
		data: {
			...invite,
			credentials: sayCredentials(invite),
			others: others.map(other => other.schemeName),
			offer: sayOffer(invite),
			meaning: `${ROLE_LABELS[invite.role]}: ${ROLE_MEANINGS[invite.role]}`,
			lastDay: sayDay(invite.expiresAt),
			code: sayCode(code),
			path: joinPath(code, proven ? proof : undefined)
		}
	}
}

function refusedPage({ code: why, message }: Refusal, code: string): Page {
	const canGoOn = why === ADDRESS_NEEDED
	const heading = canGoOn ? 'One more step' : 'This invitation cannot be used'
	return {
		title: heading,
		template: REFUSED,
		data: {
			heading,
			message,
			path: canGoOn && joinPath(encodeURIComponent(code))
		}
	}
}

/** Mail scanners fetch this page, so it only ever looks at a code. */
export function serveLandingPage(http: FastifyInstance, server: Server): void {
	http.get<{ Params: { code: string }; Querystring: { proof?: unknown } }>(
		'/join/:code',
		async (request, reply) => {
			const code = tidyCode(request.params.code)
			const proof =
				typeof request.query.proof === 'string'
					? request.query.proof
					: undefined
			reply
				.header('cache-control', 'no-store')
				.header('x-robots-tag', 'noindex')
			try {
				const held = await lookUpCode(server, request.ip, {
					code,
					proof
				})
				const others = await sentWith(
					server.db,
					server.clock.now().toISOString(),
					held
				)
				return sendPage(
					reply,
					invitationPage(
						held,
						others.filter(other => other.open),
						code,
						proof
					)
				)
			} catch (error) {
				if (!(error instanceof Refusal)) throw error
				return sendPage(
					reply.status(error.status),
					refusedPage(error, code)
				)
			}
		}
	)
}

import type { FastifyInstance, FastifyRequest } from 'fastify'
import { sql } from 'kysely'
import { z } from 'zod'

import type { Server } from '#access/feature'
import { VISITOR, write } from '#access/write'
import type { Keys } from '#platform/keys'
import { sendPage } from '#platform/pages/page'

import { MAIL_STOPPED } from './activities.ts'
import type { Enclosed } from './letter.ts'
import type { StoredInvite } from './tables.ts'

const PATH = '/stop-invitations'
const PURPOSE = 'invite-stop'

/** A link names one scheme, and through its invitation any others that shared the email. */
const sealedStop = z.tuple([z.string(), z.string(), z.string(), z.string()])

const PAGE = `<h1><%= it.heading %></h1>
<p><%= it.text %></p>
<% if (it.asking) { %><form method="post"><button>Stop these emails</button></form><% } %>`

function addressDigest(keys: Keys, email: string): string {
	return keys.digest(PURPOSE, email)
}

/** The link holds what it needs, so that it still works once the invitation is erased. */
export function stopLink(
	{ config, keys }: Pick<Server, 'config' | 'keys'>,
	[{ email, schemeId, invitedBy, issuedAt }]: Enclosed
): string {
	return `${config.publicUrl}${PATH}/${keys.seal(PURPOSE, JSON.stringify([email, schemeId, invitedBy, issuedAt]))}`
}

/** Which schemes the addressee of these invitations has stopped. */
export async function stoppedSchemes(
	{ db, keys }: Server,
	invites: Pick<StoredInvite, 'email' | 'schemeId'>[]
): Promise<Set<string>> {
	if (!invites[0]) return new Set()
	const stops = await db
		.selectFrom('inviteMailStops')
		.select('schemeId')
		.where(
			sql<boolean>`"schemeId" = any(${invites.map(invite => invite.schemeId)})`
		)
		.where('addressDigest', '=', addressDigest(keys, invites[0].email))
		.execute()
	return new Set(stops.map(stop => stop.schemeId))
}

function unsealStop(
	keys: Keys,
	token: string
): z.infer<typeof sealedStop> | undefined {
	try {
		return sealedStop.parse(JSON.parse(keys.unseal(PURPOSE, token)))
	} catch {
		return undefined
	}
}

async function findStop(
	{ db, keys }: Server,
	token: string
): Promise<
	{ email: string; schemes: { id: string; name: string }[] } | undefined
> {
	const stop = unsealStop(keys, token)
	if (!stop) return undefined
	const [email, schemeId, invitedBy, issuedAt] = stop
	const enclosed = db
		.selectFrom('invites')
		.select('schemeId')
		.where(eb => eb.and({ email, invitedBy, issuedAt }))
	const schemes = await db
		.selectFrom('schemes')
		.select(['id', 'name'])
		.where(eb => eb.or([eb('id', '=', schemeId), eb('id', 'in', enclosed)]))
		.orderBy('name')
		.execute()
	return schemes.length > 0 ? { email, schemes } : undefined
}

function stopMail(
	server: Server,
	email: string,
	schemeIds: string[]
): Promise<void> {
	return write(server, VISITOR, async change => {
		const added = await change.trx
			.insertInto('inviteMailStops')
			.values(
				schemeIds.map(schemeId => ({
					schemeId,
					addressDigest: addressDigest(server.keys, email)
				}))
			)
			.onConflict(clash => clash.doNothing())
			.returning('schemeId')
			.execute()
		for (const { schemeId } of added)
			change.log(MAIL_STOPPED, { schemeId, targetId: schemeId })
	})
}

/** Fetching the link only asks, since mail scanners fetch it. A POST, from the page or the mail program, stops the mail. */
export function serveStopPage(http: FastifyInstance, server: Server): void {
	http.addContentTypeParser(
		'*',
		{ parseAs: 'buffer' },
		(_request, _body, done) => done(null)
	)
	http.route({
		method: ['GET', 'POST'],
		url: `${PATH}/:token`,
		async handler(
			request: FastifyRequest<{ Params: { token: string } }>,
			reply
		) {
			const show = (
				heading: string,
				text: string,
				asking = false
			): unknown =>
				sendPage(reply.header('cache-control', 'no-store'), {
					title: heading,
					template: PAGE,
					data: { heading, text, asking }
				})
			const stop = await findStop(server, request.params.token)
			if (!stop) {
				reply.status(404)
				return show(
					'This link does not work',
					'Open it again from the email, in case it was cut short.'
				)
			}
			const from = new Intl.ListFormat('en-GB').format(
				stop.schemes.map(scheme => scheme.name)
			)
			if (request.method !== 'POST')
				return show(
					'Stop these emails?',
					`You will get no more invitations or reminders by email from ${from}.`,
					true
				)
			await stopMail(
				server,
				stop.email,
				stop.schemes.map(scheme => scheme.id)
			)
			return show(
				'Emails stopped',
				`You will get no more invitations or reminders by email from ${from}. If you change your mind, you can still join with a code.`
			)
		}
	})
}

import type { SignedIn } from '@crime-watch/contract/auth'

import { activity } from '#access/activity'
import { lapseCutoff } from '#access/caller'
import type { Change } from '#access/change'
import type { Server, Sweep } from '#access/feature'
import { newId } from '#access/ids'
import { loadUser } from '#access/people'
import { JOB, write } from '#access/write'

import { sameSecret } from './secrets.ts'

const SIGNED_IN = activity('session.started', 'session', 'signed in')
const SIGNED_OUT = activity('session.ended', 'session', 'ended a sign-in')

interface Session {
	id: string
	userId: string
	generation: number
}

// A token is derived from its sign-in and generation, so a retry can be given the same successor.
function refreshToken(
	{ keys }: Server,
	sessionId: string,
	generation: number
): string {
	const name = `${sessionId}.${generation}`
	return `${name}.${keys.digest('refresh-token', name)}`
}

function readRefreshToken(
	server: Server,
	token: string
): { id: string; generation: number } | undefined {
	const [id = '', number] = token.split('.')
	const generation = Number(number)
	return sameSecret(token, refreshToken(server, id, generation))
		? { id, generation }
		: undefined
}

/** Shows that a device has signed in to this address before. */
export function deviceProof(
	{ keys }: Server,
	email: string,
	nonce: string
): string {
	return `${nonce}.${keys.digest('device-proof', `${nonce} ${email}`)}`
}

async function tokensFor(
	{ server, trx, now }: Change,
	{ id, userId, generation }: Session
): Promise<SignedIn> {
	const user = await loadUser(trx, userId, now)
	return {
		accessToken: server.tokens.issue({ userId, sessionId: id }),
		refreshToken: refreshToken(server, id, generation),
		deviceProof: deviceProof(server, user.email, id),
		user
	}
}

export async function startSession(
	change: Change,
	userId: string,
	deviceName: string | undefined
): Promise<SignedIn> {
	const { trx, now } = change
	const session = { id: newId(), userId, generation: 0 }
	await trx
		.insertInto('sessions')
		.values({ ...session, deviceName, createdAt: now, lastSeenAt: now })
		.execute()
	await trx
		.updateTable('users')
		.set({ lastSeenAt: now })
		.where('id', '=', userId)
		.execute()
	change.actor = { kind: 'user', userId }
	change.log(SIGNED_IN, { schemeId: null, targetId: session.id })
	return await tokensFor(change, session)
}

/** Ends sign-ins, and with them their sockets and push. */
export async function endSessions(
	change: Change,
	sessionIds: string[]
): Promise<void> {
	const ended = await change.trx
		.deleteFrom('sessions')
		.where(eb => eb('id', '=', eb.fn.any(eb.val(sessionIds))))
		.returning(['id', 'userId'])
		.execute()
	for (const { id, userId } of ended)
		change.log(SIGNED_OUT, {
			schemeId: null,
			targetId: id,
			subjectId: userId
		})
	change.cutSockets(sessionIds)
	change.refresh(
		ended.map(session => session.userId),
		['sessions']
	)
}

/** New tokens, or nothing if the sign-in is over. Returns rather than throws, so that an ending commits. */
export async function rotate(
	change: Change,
	token: string,
	seen: boolean
): Promise<SignedIn | undefined> {
	const { server, trx, now } = change
	const given = readRefreshToken(server, token)
	const session =
		given &&
		(await trx
			.selectFrom('sessions')
			.selectAll()
			.where('id', '=', given.id)
			.forUpdate()
			.executeTakeFirst())
	if (!given || !session) return undefined

	// One behind is a retry after a lost reply. Further behind, two parties hold the token.
	const behind = session.generation - given.generation
	if (behind < 0 || behind > 1 || session.lastSeenAt <= lapseCutoff(now)) {
		await endSessions(change, [session.id])
		return undefined
	}
	const generation = given.generation + 1
	await trx
		.updateTable('sessions')
		.set({ generation, ...(seen && { lastSeenAt: now }) })
		.where('id', '=', session.id)
		.execute()
	if (seen)
		await trx
			.updateTable('users')
			.set({ lastSeenAt: now })
			.where('id', '=', session.userId)
			.execute()
	return await tokensFor(change, { ...session, generation })
}

export async function endSessionOf(
	change: Change,
	token: string
): Promise<void> {
	const given = readRefreshToken(change.server, token)
	const session =
		given &&
		(await change.trx
			.selectFrom('sessions')
			.select(['id', 'userId'])
			.where('id', '=', given.id)
			.executeTakeFirst())
	if (!session) return
	change.actor = { kind: 'user', userId: session.userId }
	await endSessions(change, [session.id])
}

export const endLapsedSessions: Sweep = (server, now) =>
	write(server, JOB, async change => {
		const lapsed = await change.trx
			.selectFrom('sessions')
			.select('id')
			.where('lastSeenAt', '<=', lapseCutoff(now))
			.execute()
		await endSessions(
			change,
			lapsed.map(session => session.id)
		)
	})

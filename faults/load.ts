import { setTimeout } from 'node:timers/promises'

import { createThread, sendMessage } from '@crime-watch/contract/chat'
import { getInviteProgress } from '@crime-watch/contract/invite-follow-up'
import { createInvite } from '@crime-watch/contract/invites'
import { listMembers, updateMember } from '@crime-watch/contract/members'
import { createPost } from '@crime-watch/contract/posts'
import { ROLES, type Role } from '@crime-watch/contract/roles'

import type {
	Actor,
	Cast,
	CastScheme
} from '../apps/server/src/cli/driver/cast.ts'
import { Refusal } from '../apps/server/src/cli/driver/client.ts'
import { uploadAs } from '../apps/server/src/cli/driver/uploads.ts'
import type { Dice } from './dice.ts'

const SCHEMES = 3
const PAUSE_MS = { usual: 40, uploads: 200, invitations: 500 }

/** A write that the server acknowledged. */
export interface Receipt {
	id: string
	/** The address or the text, which no other write shares. */
	mark: string
}

export interface Ledger {
	invitations: Receipt[]
	posts: Receipt[]
	messages: Receipt[]
	uploads: Receipt[]
	roles: { id: string; role: Role; version: number }[]
	/** Requests that were not acknowledged, by what came back. */
	failures: Map<string, number>
}

export interface Load {
	ledger: Ledger
	/** Gives a test of whether every kind of write has been acknowledged since. */
	progress(): () => boolean
	allEmailed: () => Promise<boolean>
	stop(): Promise<void>
}

/** One client's loop. With `resend`, it repeats a failed write as the app's queue does. */
interface Lane {
	write(mark: string): Promise<unknown>
	resend?: boolean
	pauseMs?: number
}

async function everydayLanes(
	cast: Cast,
	scheme: CastScheme,
	ledger: Ledger
): Promise<Lane[]> {
	const ben = await cast.member(scheme, 'Ben Cole')
	const { coordinator: ann, params } = scheme
	const thread = await ann.call(createThread, {
		params,
		body: { kind: 'group', memberIds: [ben.id] }
	})
	const keep = (list: Receipt[], mark: string) => (made: { id: string }) =>
		list.push({ id: made.id, mark })
	const chatAs = (who: Actor): Lane => ({
		resend: true,
		write: text =>
			who
				.call(sendMessage, {
					params: { ...params, threadId: thread.id },
					body: { text, clientId: text }
				})
				.then(keep(ledger.messages, text))
	})

	return [
		chatAs(ann),
		chatAs(ben),
		{
			resend: true,
			write: title =>
				ben
					.call(createPost, {
						params,
						body: { title, body: 'Radio check.', clientId: title }
					})
					.then(keep(ledger.posts, title))
		},
		{
			pauseMs: PAUSE_MS.invitations,
			write(mark) {
				const email = `${mark}@example.com`
				return ann
					.call(createInvite, {
						params,
						body: { email, role: 'member' }
					})
					.then(keep(ledger.invitations, email))
			}
		},
		{
			pauseMs: PAUSE_MS.uploads,
			write(mark) {
				const name = `${mark}.txt`
				return uploadAs(ben, scheme.id, {
					name,
					bytes: Buffer.from(name)
				}).then(keep(ledger.uploads, name))
			}
		}
	]
}

/** Two people keep changing each other's roles and their own, so the last Coordinator is always at stake. */
async function rivalLanes(
	cast: Cast,
	ledger: Ledger,
	dice: Dice
): Promise<Lane[]> {
	const cara = await cast.person('Cara Dunn')
	const scheme = await cast.scheme(cara, 'Quay Pubs')
	const rivals = [cara, await cast.member(scheme, 'Dev Shah')]
	const { items } = await cara.call(listMembers, { params: scheme.params })
	return items.map(({ id }) => ({
		async write() {
			const { role, version } = await dice
				.pick(rivals)
				.call(updateMember, {
					params: { ...scheme.params, membershipId: id },
					body: { role: dice.pick(ROLES) }
				})
			ledger.roles.push({ id, role, version })
		}
	}))
}

function describe(error: unknown): string {
	if (error instanceof Refusal) return `${error.status} ${error.code}`
	if (error instanceof Error && 'code' in error) return 'no reply'
	throw error
}

export async function startLoad(cast: Cast, dice: Dice): Promise<Load> {
	const ledger: Ledger = {
		invitations: [],
		posts: [],
		messages: [],
		uploads: [],
		roles: [],
		failures: new Map()
	}
	const lanes: Lane[] = []
	const schemes: CastScheme[] = []
	for (let made = 0; made < SCHEMES; made++) {
		const scheme = await cast.scheme(
			await cast.person('Ann Reed'),
			'Mill Shops'
		)
		schemes.push(scheme)
		lanes.push(
			...(await everydayLanes(cast, scheme, ledger)),
			...(await rivalLanes(cast, ledger, dice))
		)
	}

	let running = true
	async function drive(lane: Lane, number: number): Promise<void> {
		for (let turn = 0; running;) {
			try {
				await lane.write(`write-${number}-${turn}`)
				turn++
			} catch (error) {
				const kind = describe(error)
				ledger.failures.set(kind, (ledger.failures.get(kind) ?? 0) + 1)
				if (!lane.resend) turn++
			}
			await setTimeout(lane.pauseMs ?? PAUSE_MS.usual)
		}
	}
	const driving = Promise.all(lanes.map(drive))

	return {
		ledger,
		progress() {
			const { invitations, posts, messages, uploads, roles } = ledger
			const marks = [invitations, posts, messages, uploads, roles].map(
				list => ({ list, before: list.length })
			)
			return () => marks.every(({ list, before }) => list.length > before)
		},
		async allEmailed() {
			for (const { coordinator, params } of schemes) {
				const { counts } = await coordinator.call(getInviteProgress, {
					params
				})
				if (counts.waiting > 0) return false
			}
			return true
		},
		async stop() {
			running = false
			await driving
		}
	}
}

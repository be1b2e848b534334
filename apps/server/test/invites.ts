import { getInvite } from '@crime-watch/contract/invite-follow-up'
import { createInvite, redeemInvite } from '@crime-watch/contract/invites'
import type { Input } from '@crime-watch/contract/route'

import { runSweeps } from '#access/sweeps'

import { type Cast, PASSWORD } from './cast.ts'
import type { SignIn, TestServer } from './server.ts'

type Offer = Partial<Input<typeof createInvite>['body']>

let made = 0

/** Short ways to invite and to join, bound to one server. */
export function inviteSteps(t: TestServer) {
	const address = () => `guest${++made}@example.com`
	const offer = ({ params }: Cast, body: Offer = {}) => ({
		params,
		body: { email: address(), role: 'member' as const, ...body }
	})

	return {
		address,
		offer,
		invite: (cast: Cast, body?: Offer, as: SignIn = cast.coordinator) =>
			t.call(as, createInvite, offer(cast, body)),
		/** The invitation as it stands now. */
		reread: (
			{ params, coordinator }: Cast,
			{ id }: { id: string },
			as: SignIn = coordinator
		) => t.call(as, getInvite, { params: { ...params, inviteId: id } }),
		/** Redeems as someone with no account. */
		join: (
			{
				code,
				email,
				proof
			}: { code: string; email: string; proof?: string },
			ip?: string
		) =>
			t.send(null, redeemInvite, {
				ip,
				body: {
					code,
					email,
					proof,
					displayName: 'Sam Ridley',
					password: PASSWORD
				}
			}),
		async sweep() {
			await runSweeps(t.server, 'everyMinute')
			await t.drain()
		}
	}
}

export function proofIn(text: string | undefined): string {
	const proof = /proof=([\w-]+)/.exec(text ?? '')?.[1]
	if (!proof) throw new Error('That email holds no link with a proof')
	return proof
}

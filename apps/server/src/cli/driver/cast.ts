import {
	type SignedIn,
	refresh,
	signUp,
	verifyEmail
} from '@crime-watch/contract/auth'
import { createInvite, redeemInvite } from '@crime-watch/contract/invites'
import type { Membership } from '@crime-watch/contract/membership'
import type { Role } from '@crime-watch/contract/roles'
import type { Input } from '@crime-watch/contract/route'
import {
	type Scheme,
	createScheme,
	suggestSlug
} from '@crime-watch/contract/schemes'

import { type Address, type Call, Refusal, connect } from './client.ts'

export const CAST_PASSWORD = 'lantern-harbour-quince'

export interface Actor {
	id: string
	name: string
	email: string
	password: string
	accessToken: string
	/** Calls a route as this person, refreshing their tokens when they lapse. */
	call: Call
}

export interface CastScheme extends Scheme {
	coordinator: Actor
	/** Ready to pass as a route's `params`. */
	params: { schemeId: string }
}

interface PersonOptions {
	email?: string
	/** Whether they have entered the emailed six digits. True by default. */
	verified?: boolean
}

type SchemeOptions = Partial<Input<typeof createScheme>['body']>

/** Makes people and schemes through the real routes. */
export interface Cast {
	/** Calls a route with no sign-in. */
	visitor: Call
	/** An address at example.com that this cast has not used. */
	address(name: string): string
	person(name: string, options?: PersonOptions): Promise<Actor>
	scheme(
		coordinator: Actor,
		name: string,
		options?: SchemeOptions
	): Promise<CastScheme>
	/** The Coordinator invites them, and they enter the code. */
	join(scheme: CastScheme, person: Actor, role?: Role): Promise<Membership>
	/** A new person who has joined the scheme. */
	member(
		scheme: CastScheme,
		name: string,
		role?: Role
	): Promise<Actor & { membershipId: string }>
}

function actorFor(server: Address, signedIn: SignedIn): Actor {
	let { refreshToken } = signedIn
	const actor: Actor = {
		id: signedIn.user.id,
		name: signedIn.user.displayName,
		email: signedIn.user.email,
		password: CAST_PASSWORD,
		accessToken: signedIn.accessToken,
		async call(route, ...input) {
			const attempt = () =>
				connect(server, actor.accessToken)(route, ...input)
			try {
				return await attempt()
			} catch (error) {
				if (!(error instanceof Refusal && error.status === 401))
					throw error
				const renewed = await connect(server)(refresh, {
					body: { refreshToken }
				})
				refreshToken = renewed.refreshToken
				actor.accessToken = renewed.accessToken
				return attempt()
			}
		}
	}
	return actor
}

export function createCast(
	server: Address,
	codeFor: (address: string) => Promise<string>
): Cast {
	const visitor = connect(server)
	const uses = new Map<string, number>()

	function unused(name: string): string {
		const count = (uses.get(name) ?? 0) + 1
		uses.set(name, count)
		return count === 1 ? name : `${name}-${count}`
	}

	const cast: Cast = {
		visitor,
		address: name =>
			`${unused(suggestSlug(name).replaceAll('-', '.'))}@example.com`,
		async person(displayName, options = {}) {
			const { email = cast.address(displayName), verified = true } =
				options
			const body = { email, displayName, password: CAST_PASSWORD }
			const actor = actorFor(server, await visitor(signUp, { body }))
			if (verified) {
				await actor.call(verifyEmail, {
					body: { code: await codeFor(email) }
				})
			}
			return actor
		},
		async scheme(coordinator, name, options) {
			const slug = unused(suggestSlug(name))
			const scheme = await coordinator.call(createScheme, {
				body: { name, slug, type: 'shop', town: 'Wexcombe', ...options }
			})
			return { ...scheme, coordinator, params: { schemeId: scheme.id } }
		},
		async join({ coordinator, params }, person, role = 'member') {
			const { code } = await coordinator.call(createInvite, {
				params,
				body: { email: person.email, role }
			})
			const { membership } = await person.call(redeemInvite, {
				body: { code }
			})
			return membership
		},
		async member(scheme, name, role) {
			const person = await cast.person(name)
			const { id } = await cast.join(scheme, person, role)
			return Object.assign(person, { membershipId: id })
		}
	}
	return cast
}

import { type RawBuilder, sql } from 'kysely'

import { anyValue, prepared, sendAhead } from '#platform/database/prepared'
import type { Trx } from '#platform/database/tables'

// Advisory locks are granted in order of asking. Shared row locks are not, so
// with those a stream of small changes could put off a removal for ever.

const keyOf = (name: unknown): RawBuilder<unknown> =>
	sql`hashtextextended(${name}, 0)`

const lockNames = prepared(
	({ names }: { names: string[] }) =>
		sql`select pg_advisory_xact_lock(${keyOf(sql`name`)}) from unnest(${anyValue(names, 'text[]')}) as name`
)

/** Keeps a scheme from being erased or edited by anything that took no lock. */
const lockSchemeRows = prepared(
	({ ids }: { ids: string[] }) =>
		sql`select from schemes where id = any(${ids}) order by id for no key update`
)

const shareScheme = prepared(
	({ schemeId }: Share) =>
		sql`select pg_advisory_xact_lock_shared(${keyOf(schemeId)})`
)

const lockParties = prepared(
	({ schemeId, actorId, membershipId }: Share) => sql`
		select case when id = ${membershipId} then pg_advisory_xact_lock(${keyOf(sql`id`)})
			else pg_advisory_xact_lock_shared(${keyOf(sql`id`)}) end
		from (
			select id from memberships where "schemeId" = ${schemeId} and "userId" = ${actorId}
			union select ${membershipId}::text where ${membershipId}::text is not null
		) as party order by id`
)

/** What a small change to a scheme rests on. */
export interface Share {
	schemeId: string
	/** Their membership stays as it is until the change ends. */
	actorId: string
	/** The one membership that may be changed. */
	membershipId?: string
}

/** A change that began with a share turns out to need more. `write` starts it again. */
export class ShareTooSmall extends Error {}

/**
 * What one transaction holds: whole schemes, or a share of one. Locks are taken
 * in a fixed order (schemes, memberships, names) and a share never grows, since
 * two that tried to would each wait for the other.
 */
export class Locks {
	readonly #trx: Trx
	readonly #mayShare: boolean
	readonly #whole = new Set<string>()
	#share?: Share

	constructor(trx: Trx, mayShare: boolean) {
		this.#trx = trx
		this.#mayShare = mayShare
	}

	async whole(schemeIds: readonly string[]): Promise<void> {
		const ids = schemeIds.filter(id => !this.#whole.has(id)).sort()
		if (ids.length === 0) return
		if (this.#share) throw new ShareTooSmall()
		await sendAhead(this.#trx, lockNames(this.#trx, { names: ids }))
		await sendAhead(this.#trx, lockSchemeRows(this.#trx, { ids }))
		for (const id of ids) this.#whole.add(id)
	}

	/** Waits only for whoever holds the whole scheme or is changing one of the two memberships. */
	async share(share: Share): Promise<void> {
		if (!this.#mayShare) return await this.whole([share.schemeId])
		await sendAhead(this.#trx, shareScheme(this.#trx, share))
		await sendAhead(this.#trx, lockParties(this.#trx, share))
		this.#share = share
	}

	/** Takes turns over some things in a scheme, such as addresses, with others who hold a share. */
	async within(schemeId: string, things: readonly string[]): Promise<void> {
		if (this.#share?.schemeId !== schemeId)
			return this.assertWhole(schemeId)
		const names = things.map(thing => `${schemeId} ${thing}`).sort()
		await sendAhead(this.#trx, lockNames(this.#trx, { names }))
	}

	hasWhole(schemeId: string): boolean {
		return this.#whole.has(schemeId)
	}

	hasMembership(membershipId: string): boolean {
		return this.#share?.membershipId === membershipId
	}

	assertWhole(schemeId: string): void {
		if (this.hasWhole(schemeId)) return
		throw this.#share
			? new ShareTooSmall()
			: new Error('Lock a scheme before changing who belongs to it')
	}
}

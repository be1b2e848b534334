import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { shift } from '@crime-watch/contract/london'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listPosts } from '@crime-watch/contract/posts'
import { closeScheme, reopenScheme } from '@crime-watch/contract/schemes'

import {
	type TestPerson,
	castOf,
	editMembership,
	enrol,
	newPerson
} from '#test/cast'
import type { Example } from '#test/example'
import { startTestServer } from '#test/server'
import { openSocket } from '#test/socket'

const t = await startTestServer()
const schemesOf = async (who: TestPerson) =>
	(await t.call(who, listMySchemes)).items

async function closed() {
	const cast = await castOf(t)
	await t.call(cast.coordinator, closeScheme, {
		params: cast.params,
		body: {}
	})
	return cast
}

async function tablesHolding(text: string) {
	const tables = await sql<{
		name: string
	}>`select tablename as name from pg_tables where schemaname = 'public' order by 1`.execute(
		t.db
	)
	const holding = []
	for (const { name } of tables.rows) {
		const { rows } =
			await sql`select from ${sql.id(name)} as entry where strpos(entry::text, ${text}) > 0`.execute(
				t.db
			)
		if (rows.length > 0) holding.push([name, rows.length])
	}
	return holding
}

test('closing shuts everyone out and tells them; reopening lets them back', async () => {
	const { schemeId, params, coordinator, authority, member } = await castOf(t)
	const other = await castOf(t, 'Uptown Pubs')
	await enrol(t, other.schemeId, member)
	const socket = await openSocket(t, member)
	expect(
		(await t.send(authority, closeScheme, { params, body: {} })).status
	).toBe(403)
	expect(
		(await t.send(coordinator, reopenScheme, { params })).error.code
	).toBe('not_closed')

	await t.call(coordinator, closeScheme, {
		params,
		body: { reason: 'We are merging.' }
	})
	expect(await socket.next('access.ended')).toMatchObject({ schemeId })
	expect((await schemesOf(member)).map(mine => mine.barrier)).toEqual([
		'closed',
		null
	])
	expect((await t.send(coordinator, listPosts, { params })).status).toBe(403)
	expect((await t.mailTo(member.email)).at(-1)?.text).toContain(
		'We are merging.'
	)

	expect((await t.send(authority, reopenScheme, { params })).status).toBe(403)
	await socket.settle()
	socket.frames.length = 0
	await t.call(coordinator, reopenScheme, { params })
	expect(await socket.next('changed')).toMatchObject({ schemeId })
	expect((await schemesOf(member)).map(mine => mine.barrier)).toEqual([
		null,
		null
	])
})

test('a suspended Coordinator cannot reopen', async () => {
	const { schemeId, params, coordinator } = await closed()
	await editMembership(t, schemeId, coordinator, { status: 'suspended' })
	expect((await t.send(coordinator, reopenScheme, { params })).status).toBe(
		403
	)
})

test('whoever reopens stays on only if no lasting Coordinator is left', async () => {
	const { schemeId, params, coordinator } = await closed()
	const endsAt = shift(t.clock.now(), { days: 10 })
	const deputy = await enrol(t, schemeId, await newPerson(t), 'coordinator')
	await editMembership(t, schemeId, deputy, { endsAt })
	await t.call(deputy, reopenScheme, { params })
	expect((await schemesOf(deputy))[0]?.membership.endsAt).toBe(endsAt)

	await t.call(deputy, closeScheme, { params, body: {} })
	await editMembership(t, schemeId, coordinator, { status: 'removed' })
	await t.call(deputy, reopenScheme, { params })
	expect((await schemesOf(deputy))[0]?.membership.endsAt).toBeNull()
})

test('a sole Coordinator who is being deleted cannot reopen', async () => {
	const { params, coordinator } = await closed()
	await t.db
		.updateTable('users')
		.set({ deletionRequestedAt: t.clock.now().toISOString() })
		.where('id', '=', coordinator.id)
		.execute()
	expect(await t.send(coordinator, reopenScheme, { params })).toMatchObject({
		status: 409,
		error: { code: 'last_coordinator' }
	})
	expect((await schemesOf(coordinator))[0]?.barrier).toBe('closed')
})

test('after 30 days a closed scheme leaves only the record of its erasure', async () => {
	const [doomed, spared] = [await castOf(t, 'Doomed Traders'), await closed()]
	const examples = Object.values(
		import.meta.glob<Example[]>('../*/examples.ts', {
			eager: true,
			import: 'examples'
		})
	).flat()
	// Every feature's own example of making something fills the scheme. Some clash, which is no matter.
	for (const { route, arrange } of examples)
		if (
			route.method === 'POST' &&
			/^\/schemes\/:schemeId\/\w+s$/.test(route.path)
		) {
			const { as = doomed.coordinator, ...input } = await arrange(
				t,
				doomed
			)
			await t.send(as, route, input)
		}
	await t.call(doomed.coordinator, closeScheme, {
		params: doomed.params,
		body: {}
	})
	expect((await tablesHolding(doomed.schemeId)).length).toBeGreaterThan(6)

	await t.advance({ days: 29 })
	await t.operate('run-jobs', 'daily')
	expect(await schemesOf(doomed.member)).toHaveLength(1)
	await t.call(spared.coordinator, reopenScheme, { params: spared.params })

	await t.advance({ days: 1 })
	await t.operate('run-jobs', 'daily')
	await t.drain()
	// A scheme that it asked to link keeps its own log of that, which holds only the id.
	await t.db
		.deleteFrom('activity')
		.where('targetType', '=', 'link')
		.where('schemeId', '<>', doomed.schemeId)
		.execute()
	expect(await tablesHolding(doomed.schemeId)).toEqual([['activity', 1]])
	expect(await tablesHolding('Doomed Traders')).toEqual([])
	expect(await schemesOf(doomed.member)).toEqual([])
	expect(await schemesOf(spared.member)).toMatchObject([{ barrier: null }])
})

import { sql } from 'kysely'
import { expect, test } from 'vitest'

import { prepared, preparedRows, sendAhead } from '#platform/database/prepared'
import { freshEnv, quietPlatform } from '#test/platform'

test('a prepared query takes new values each time, and cannot compute with them', async () => {
	const { db } = await quietPlatform(await freshEnv())
	const echo = preparedRows(
		({ words }) => sql`select ${words}::text[] as words`
	)
	for (const words of [['a_b', 'c'], [], ['null', null, ''], ['a,b']])
		expect(await echo(db, { words })).toEqual([{ words }])

	const joined = preparedRows(({ word }) => sql`select ${word + '!'}`)
	await expect(joined(db, { word: 'a' })).rejects.toThrow(
		'only be used as a parameter'
	)
})

test('a statement sent ahead runs in order, and its failure undoes the transaction', async () => {
	const { db } = await quietPlatform(await freshEnv())
	await sql`create table kept (n int primary key)`.execute(db)
	const insert = prepared(({ n }) => sql`insert into kept values (${n})`)
	const read = async from =>
		(await sql`select n from kept`.execute(from)).rows
	const inserting = (numbers, then) =>
		db.transaction().execute(async trx => {
			for (const n of numbers) await sendAhead(trx, insert(trx, { n }))
			return then(trx)
		})

	expect(await inserting([1], read)).toEqual([{ n: 1 }])
	for (const then of [read, () => 'straight to commit'])
		await expect(inserting([2, 1, 3], then)).rejects.toMatchObject({
			code: '23505'
		})
	await expect(
		inserting([4], () => Promise.reject(new Error('Refused')))
	).rejects.toThrow('Refused')
	expect(await read(db)).toEqual([{ n: 1 }])
})

import { sql } from 'kysely'
import { globSync } from 'node:fs'
import { basename, join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { expect, onTestFinished, test } from 'vitest'

import { signIn } from '@crime-watch/contract/auth'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { type Route, urlFor } from '@crime-watch/contract/route'

import { readArchive, readJson } from '#platform/backup/archive'
import { restoreData } from '#platform/backup/restore'
import type { Rows } from '#platform/backup/rows'
import { readConfig } from '#platform/config'
import { createLog } from '#platform/log'

import { buildApp } from '../src/app.ts'
import { CAST_PASSWORD } from '../src/cli/driver/cast.ts'
import { freshEnv, quietPlatform } from './platform.ts'

const RELEASES = globSync(join(import.meta.dirname, 'releases/*.tgz'))

const isSchemeRead = ({ method, path }: Route) =>
	method === 'GET' && /^\/schemes\/:schemeId[^:]*$/.test(path)

// A migration that reshapes stored rows must say here what they become.
test.each(RELEASES.map(file => [basename(file, '.tgz'), file]))(
	'a backup made by %s opens whole',
	{ timeout: 180_000 },
	async (_, file) => {
		const env = await freshEnv({ empty: true })
		const { createdAt } = await restoreData(readConfig(env), file, {
			replace: false,
			log: createLog('silent')
		})
		const platform = await quietPlatform(env, {
			restoring: true,
			clock: { now: () => new Date(createdAt) }
		})

		for await (const entry of readArchive(file)) {
			if (entry.name.startsWith('files/')) {
				const key = entry.name.slice('files/'.length)
				const stored = await buffer(await platform.storage.get(key))
				expect(stored.equals(entry.content), key).toBe(true)
			}
			if (entry.name.startsWith('rows/')) {
				const { table, columns, values } = readJson(entry) as Rows
				const texts = columns.map(name => sql`${sql.id(name)}::text`)
				const { rows } = await sql`
					select to_json(array[${sql.join(texts)}]) as row from ${sql.id(table)}
				`.execute(platform.db)
				expect(
					rows.map(({ row }) => row),
					table
				).toEqual(expect.arrayContaining(values))
			}
		}

		const app = await buildApp(platform, { poll: false })
		onTestFinished(() => app.close())
		const { email } = await platform.db
			.selectFrom('users')
			.select('email')
			.where('displayName', '=', 'Margaret Okafor')
			.executeTakeFirstOrThrow()
		const signedIn = await app.http.inject({
			method: 'POST',
			url: signIn.path,
			payload: { email, password: CAST_PASSWORD }
		})
		const headers = {
			authorization: `Bearer ${signedIn.json().accessToken}`
		}
		const mine = await app.http.inject({ url: listMySchemes.path, headers })
		const { scheme } = mine
			.json()
			.items.find(({ scheme }) => scheme.type === 'shop')

		const filled = []
		for (const { route } of app.server.features.flatMap(
			feature => feature.endpoints ?? []
		)) {
			if (!isSchemeRead(route)) continue
			const url = urlFor(route, { params: { schemeId: scheme.id } })
			const reply = await app.http.inject({ url, headers })
			expect(reply.statusCode, route.path).toBeLessThan(500)
			if (reply.body.startsWith('{"items":[{')) filled.push(basename(url))
		}
		expect(filled).toEqual(
			expect.arrayContaining([
				'members',
				'invites',
				'posts',
				'threads',
				'files',
				'gallery',
				'incidents',
				'meetings',
				'votes',
				'activity'
			])
		)
	}
)

import fastify from 'fastify'
import { describe, expect, test } from 'vitest'

import { askForReset } from '@crime-watch/contract/account'

import { castOf, editMembership, enrol, newPerson } from './cast.ts'
import { nameOf, routesOf, workingRequest } from './routes.ts'
import { startTestServer } from './server.ts'

const t = await startTestServer()
const routes = routesOf(t)
const elsewhere = await castOf(t, 'Harbour Pubs')
const leaver = await newPerson(t)

const HOLDS_ID = /Ids?":\[?"[0-9a-f]{8}-/i

async function activityRows(schemeId?: string) {
	const rows = t.db
		.selectFrom('activity')
		.select(eb => eb.fn.countAll<number>().as('count'))
	return (
		await (
			schemeId ? rows.where('schemeId', '=', schemeId) : rows
		).executeTakeFirstOrThrow()
	).count
}

describe.each(routes.map(route => [nameOf(route), route] as const))(
	'%s',
	(_, route) => {
		test('is guarded, and logs what it should', async () => {
			const { as, input } = await workingRequest(t, route)
			const params: Record<string, string> = input.params ?? {}
			const inScheme = route.path.startsWith('/schemes/:schemeId')
			const namesItem = /:(?!schemeId)\w+Id\b/.test(route.path)
			const statusFor = async (who: typeof as, changed = {}) =>
				(await t.send(who, route, { ...input, ...changed })).status

			if (route.access !== 'public') {
				expect(await statusFor(null), 'with no sign-in').toBe(401)
				expect(
					await statusFor({ ...leaver, accessToken: 'forged' }),
					'with a forged token'
				).toBe(401)
			}
			if (inScheme) {
				expect(
					await statusFor(elsewhere.coordinator),
					'for another scheme’s Coordinator'
				).toBe(403)
				const removed = await enrol(
					t,
					params.schemeId,
					leaver,
					'coordinator'
				)
				await editMembership(t, params.schemeId, removed, {
					status: 'removed'
				})
				expect(
					await statusFor(removed),
					'for a removed Coordinator'
				).toBe(403)
				if (namesItem)
					expect(
						await statusFor(elsewhere.coordinator, {
							params: { ...params, ...elsewhere.params }
						}),
						'for this id under another scheme'
					).toBe(404)
				if (
					!namesItem &&
					HOLDS_ID.test(JSON.stringify(input.body ?? {}))
				) {
					// A bulk route answers 200 with a refusal for each id, so look at what changed.
					const before = await activityRows()
					const { body } = await t.send(
						elsewhere.coordinator,
						route,
						{ ...input, params: { ...params, ...elsewhere.params } }
					)
					expect(
						await activityRows(),
						'changes made by these ids under another scheme'
					).toBe(before)
					expect(JSON.stringify(body ?? '')).not.toContain(
						params.schemeId
					)
				}
			} else if (namesItem && route.access !== 'public')
				expect([403, 404], 'for a stranger to this id').toContain(
					await statusFor(elsewhere.coordinator)
				)

			const logged = inScheme ? params.schemeId : undefined
			const before = await activityRows(logged)
			const { status, error } = await t.send(as, route, input)
			expect(status, error?.message).toBeLessThan(300)
			// Its row is a job's work, so that its timing says nothing of the address.
			if (route === askForReset) await t.drain()
			expect(
				(await activityRows(logged)) > before,
				'an activity row'
			).toBe(route.logs === true)
		})
	}
)

test('the API description lists exactly the contract’s routes', async () => {
	const { paths } = (await t.app.http.inject('/openapi.json')).json()
	const described = Object.entries<object>(paths).flatMap(([path, methods]) =>
		Object.keys(methods).map(
			method =>
				`${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`
		)
	)
	expect(described.sort()).toEqual(routes.map(nameOf).sort())
})

test('a route under a scheme checks standing in it', () => {
	const unchecked = routes.filter(
		route =>
			route.path.startsWith('/schemes/:schemeId') &&
			['public', 'user'].includes(route.access)
	)
	expect(unchecked.map(nameOf)).toEqual([])
})

test('only these pages stand outside the guards', async () => {
	const http = fastify({ exposeHeadRoutes: false })
	const pages: string[] = []
	http.addHook(
		'onRoute',
		({ method, url }) => void pages.push(`${method} ${url}`)
	)
	for (const feature of t.server.features)
		await http.register(async scope => feature.pages?.(scope, t.server))
	expect(pages.sort()).toMatchInlineSnapshot(`
		[
		  "GET /.well-known/apple-app-site-association",
		  "GET /.well-known/assetlinks.json",
		  "GET /join/:code",
		  "GET /join/ask/:token",
		  "GET /s/:slug",
		  "GET /s/:slug/",
		  "GET /s/:slug/logo",
		  "GET,POST /stop-invitations/:token",
		]
	`)
})

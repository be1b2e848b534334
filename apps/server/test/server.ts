import { simpleParser } from 'mailparser'
import { globSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll } from 'vitest'

import { refresh } from '@crime-watch/contract/auth'
import type { Span } from '@crime-watch/contract/london'
import {
	type Input,
	type Reply,
	type Route,
	urlFor
} from '@crime-watch/contract/route'

import { readConfig } from '#platform/config'
import { type Overrides, openPlatform } from '#platform/platform'

import { buildApp } from '../src/app.ts'
import { testClock } from './clock.ts'
import { testSettings } from './database.ts'

export interface SignIn {
	accessToken: string
	refreshToken: string
}

export interface Sending {
	ip?: string
	headers?: Record<string, string>
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>

/** The real app on a fresh database. Call it at the top of a test file. */
export async function startTestServer(
	env: Record<string, string> = {},
	overrides: Overrides = {}
) {
	const settings = await testSettings()
	const clock = testClock()
	const printed: string[] = []
	const platform = await openPlatform(
		readConfig({ LOG_LEVEL: 'warn', ...settings.env, ...env }),
		{
			clock,
			print: line => printed.push(line),
			...overrides
		}
	)
	const app = await buildApp(platform, { poll: false })
	afterAll(async () => {
		await app.close()
		await platform.close()
		await settings.remove()
	})

	/** Once a test moves the clock, a token is renewed as the app would renew it. */
	const advancesSeen = new WeakMap<SignIn, number>()
	let advances = 0

	async function renew(who: SignIn) {
		if ((advancesSeen.get(who) ?? 0) === advances) return
		advancesSeen.set(who, advances)
		const { status, body } = await send(null, refresh, {
			body: { refreshToken: who.refreshToken },
			headers: { 'x-background': '1' }
		})
		if (status === 200)
			Object.assign(who, {
				accessToken: body.accessToken,
				refreshToken: body.refreshToken
			})
	}

	/** Sends a request and gives back whatever came, refusals too. */
	async function send<R extends Route>(
		who: SignIn | null,
		route: R,
		input: Input<R> & Sending = {} as Input<R>
	) {
		if (who) await renew(who)
		const form =
			input.body instanceof FormData
				? new Response(input.body)
				: undefined
		const response = await app.http.inject({
			method: route.method,
			url: urlFor(route, input),
			remoteAddress: input.ip,
			headers: {
				...(who && { authorization: `Bearer ${who.accessToken}` }),
				...(form && Object.fromEntries(form.headers)),
				...input.headers
			},
			payload: form
				? Buffer.from(await form.arrayBuffer())
				: (input.body as object | undefined)
		})
		const isJson = response.headers['content-type']?.includes('json')
		return {
			status: response.statusCode,
			headers: response.headers,
			body: isJson ? response.json() : response.body || undefined,
			bytes: response.rawPayload,
			error:
				response.statusCode >= 400 && isJson
					? response.json().error
					: undefined
		}
	}

	/** Sends a request that must succeed. */
	async function call<R extends Route>(
		who: SignIn | null,
		route: R,
		input?: Input<R> & Sending
	): Promise<Reply<R>> {
		const { status, body, error } = await send(who, route, input)
		if (status >= 300)
			throw new Error(
				`${route.method} ${route.path} gave ${status}: ${error?.message}`
			)
		return body
	}

	/** Runs the due jobs, then reads the mail written to an address, oldest first. */
	async function mailTo(address: string) {
		await platform.jobs.drain()
		const paths = globSync(
			join(platform.config.dataDir, 'mail', '*.eml')
		).sort()
		const letters = await Promise.all(
			paths.map(path => simpleParser(readFileSync(path)))
		)
		return letters.filter(letter =>
			[letter.to]
				.flat()
				.some(to => to?.value.some(entry => entry.address === address))
		)
	}

	async function advance({
		days = 0,
		hours = 0,
		minutes = 0,
		seconds = 0
	}: Span & { seconds?: number }) {
		await clock.advance(
			(((days * 24 + hours) * 60 + minutes) * 60 + seconds) * 1000
		)
		advances++
	}

	/** Runs an operator command, such as `operate('run-jobs', 'daily')`. */
	function operate(name: string, ...args: string[]) {
		const command = app.commands.find(candidate => candidate.name === name)
		if (!command) throw new Error(`There is no command ${name}`)
		return command.run(args)
	}

	return {
		app,
		server: app.server,
		db: platform.db,
		clock,
		printed,
		send,
		call,
		mailTo,
		advance,
		operate,
		drain: () => platform.jobs.drain()
	}
}

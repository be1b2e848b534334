import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { z } from 'zod'

import type { Route } from '@crime-watch/contract/route'

import { nameOf, routesOf, workingRequest } from './routes.ts'
import { startTestServer } from './server.ts'

type Schema = z.core.JSONSchema.JSONSchema
type Path = (string | number)[]

const SEED = Number(process.env.SEED ?? 2027)
const UNKNOWN_ID = '0190f3a2-7c1e-7000-8000-00000000dead'

const TEXTS = ['', ' ', 'a\0b', '\ud83d', '%_\\\'";--', '__proto__', UNKNOWN_ID]
const DAYS = ['0000-01-01', '0001-01-01', '9999-12-31', '2027-02-30']
const NUMBERS = [-1, 0, 0.5, 2 ** 31, 2 ** 53 - 1]

/** Values at the edge of what this field takes, which reach the handler. */
function edgesOf(schema: Schema, given: unknown): unknown[] {
	const { type, format, maxLength = 3000, maximum = 1 } = schema
	if (schema.enum) return schema.enum
	if (format === 'date') return DAYS
	if (format === 'date-time')
		return DAYS.flatMap(day => [
			`${day}T00:00:00Z`,
			`${day}T23:59:59-14:00`
		])
	if (type === 'number' || type === 'integer') return [...NUMBERS, maximum]
	if (type === 'boolean') return [true, false]
	if (type === 'array')
		return [[], [UNKNOWN_ID, UNKNOWN_ID], [given, given].flat()]
	if (type === 'object') return [{}]
	return [...TEXTS, 'ŵ'.repeat(Math.min(maxLength, 10_000))]
}

function* fieldsOf(schema: Schema, path: Path): Generator<[Path, Schema]> {
	const choices = schema.anyOf ?? schema.oneOf ?? schema.allOf
	if (choices) {
		for (const choice of choices) yield* fieldsOf(choice, path)
		return
	}
	if (schema.type === 'null') return
	if (path.length > 1) yield [path, schema]
	for (const [name, field] of Object.entries(schema.properties ?? {}))
		yield* fieldsOf(field as Schema, [...path, name])
	if (schema.items) yield* fieldsOf(schema.items as Schema, [...path, 0])
}

function* inputsOf(route: Route): Generator<[Path, Schema]> {
	for (const [, name] of route.path.matchAll(/:(\w+)/g))
		yield [['params', name], { maxLength: 80 }]
	for (const part of ['query', 'body'] as const) {
		const schema = route[part]
		if (typeof schema === 'object')
			yield* fieldsOf(
				z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }),
				[part]
			)
	}
}

function withValue(whole, [key, ...rest]: Path, value: unknown) {
	const copy = typeof key === 'number' ? [...(whole ?? [])] : { ...whole }
	copy[key] = rest.length > 0 ? withValue(copy[key], rest, value) : value
	return copy
}

const t = await startTestServer()

test.each(routesOf(t).map(route => [nameOf(route), route] as const))(
	'%s answers generated input without a fault',
	async (_, route) => {
		const { as, input } = await workingRequest(t, route)
		const requests: [string, object][] = []
		for (const [index, [path, schema]] of [...inputsOf(route)].entries()) {
			const given = path.reduce((part, key) => part?.[key], input)
			const junk = await fc.sample(fc.jsonValue({ maxDepth: 1 }), {
				seed: SEED + index,
				numRuns: 2
			})
			for (const value of [...edgesOf(schema, given), null, ...junk]) {
				const sent =
					path[0] === 'body' || value === null
						? value
						: (typeof value === 'string'
								? value
								: JSON.stringify(value)
							).toWellFormed()
				requests.push([
					`${path.join('.')} = ${JSON.stringify(value).slice(0, 60)}`,
					withValue(input, path, sent)
				])
			}
		}
		if (typeof route.body === 'string')
			for (const bytes of await fc.sample(
				fc.uint8Array({ size: 'large' }),
				{
					seed: SEED,
					numRuns: 8
				}
			))
				requests.push([
					'body = bytes',
					{
						...input,
						body: Buffer.from(bytes),
						headers: {
							'content-type': 'multipart/form-data; boundary=x'
						}
					}
				])

		// Shuffled, because the first change to succeed may use the item up.
		const [shuffled] = await fc.sample(
			fc.shuffledSubarray(requests, { minLength: requests.length }),
			{ seed: SEED, numRuns: 1 }
		)
		const faults: string[] = []
		for (const [description, request] of shuffled) {
			const { status } = await t.send(as, route, request)
			if (status >= 500) faults.push(`${status}: ${description}`)
		}
		expect(faults).toEqual([])
	}
)

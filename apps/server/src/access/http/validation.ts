import type { z } from 'zod'

import { Refusal } from '../refusal.ts'

type Problem = [path: PropertyKey[], message: string]

const MOST_PROBLEMS = 20

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
function findUnstorable(value: unknown): PropertyKey[] | undefined {
	if (typeof value === 'string')
		return value.includes('\0') || !value.isWellFormed() ? [] : undefined
	if (typeof value !== 'object' || value === null) return undefined
	for (const [key, inner] of Object.entries(value)) {
		const path = findUnstorable(inner)
		if (path) return [key, ...path]
	}
	return undefined
}

function refuse(problems: Problem[]): Refusal {
	const fields: Record<string, string> = {}
	for (const [path, message] of problems.slice(0, MOST_PROBLEMS))
		fields[path.join('.') || 'body'] ??= message
	const [field, message] = Object.entries(fields)[0] ?? []
	return new Refusal(400, 'invalid', `Check “${field}”. ${message}`, fields)
}

export function assertStorable(value: unknown): void {
	const path = findUnstorable(value)
	if (path)
		throw refuse([[path, 'This holds a character that cannot be stored.']])
}

/** The input as its schema reads it, or a 400 that names each field at fault. */
export function checked<Schema extends z.ZodType>(
	schema: Schema,
	input: unknown
): z.output<Schema> {
	const result = schema.safeParse(input)
	if (!result.success)
		throw refuse(
			result.error.issues.map(issue => [issue.path, issue.message])
		)
	assertStorable(result.data)
	return result.data
}

/** An empty filter, as in `?q=&status=`, is no filter. */
export function filledIn(query: object): object {
	return Object.fromEntries(
		Object.entries(query).filter(([, value]) => value !== '')
	)
}

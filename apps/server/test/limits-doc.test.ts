import { readFileSync, readdirSync } from 'node:fs'
import { expect, test } from 'vitest'

const ROOT = new URL('../../../', import.meta.url)
const UNITS = { KB: 1024, MB: 1024 * 1024 }

function numbersIn(name: string, value: unknown) {
	return typeof value === 'number'
		? [[name, value]]
		: Object.entries(value).flatMap(([key, inner]) =>
				numbersIn(`${name}.${key}`, inner)
			)
}

async function contractLimits() {
	const limits = []
	for (const file of readdirSync(new URL('packages/contract/src', ROOT))) {
		if (file.includes('.test.')) continue
		const exported = await import(
			new URL(`packages/contract/src/${file}`, ROOT).pathname
		)
		for (const [name, value] of Object.entries(exported))
			if (typeof value === 'number' || /_(LIMITS|SIZE)$/.test(name))
				limits.push(...numbersIn(name, value))
	}
	return Object.fromEntries(limits)
}

/** A row's constants pair off with its figures. `.b` after `A.a` means `A.b`. */
function documentedLimits() {
	const page = readFileSync(new URL('docs/limits.md', ROOT), 'utf8')
	const limits = {}
	for (const row of page.split('\n')) {
		const [, , limit = '', , constants = ''] = row.split('|')
		const figures = [
			...limit.matchAll(/(\d+(?:,\d{3})*)(?: ([KM]B))?/g)
		].map(
			([, digits, unit]) =>
				Number(digits.replaceAll(',', '')) * (UNITS[unit] ?? 1)
		)
		let name = ''
		for (const [, given] of constants.matchAll(/`(.+?)`/g)) {
			name = given.startsWith('.') ? name.replace(/\.\w+$/, given) : given
			limits[name] = figures.shift()
		}
	}
	return limits
}

test('docs/limits.md has every figure that the contract sets', async () => {
	expect(documentedLimits()).toEqual(await contractLimits())
})

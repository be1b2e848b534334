import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { fold } from '@crime-watch/contract/fold'

import { isSimilar, nameScorer } from './name-match.ts'

const score = (typed, name) => nameScorer(typed)(fold(name))

test.each([
	['ORRICK dale', 'Dale Orrick'],
	['orr', 'Dale Orrick'],
	['dodger', 'Dale Orrick\nDodger'],
	['sian obrien', 'Siân O’Brien'],
	['o brien', 'Siân O’Brien'],
	['annemarie', 'Anne-Marie Voss'],
	['lukasz', 'Łukasz Nowak'],
	['伟', '王伟'],
	['Иван', 'Иван Петров']
])('%s finds %s as typed', (typed, name) => {
	expect(isSimilar(score(typed, name))).toBe(false)
})

test.each([
	['dael orick', 'Dale Orrick'],
	['jon smyth', 'John Smith'],
	['steven', 'Stephen Roe'],
	['sean', 'Shaun Roe'],
	['jeff', 'Geoff Roe'],
	['kathryn', 'Catherine Roe'],
	['muhammad', 'Mohammed Roe'],
	['macdonald', 'Ian McDonald'],
	['mac donald', 'Ian McDonald'],
	['o brian', 'Siân O’Brien'],
	['annmarie', 'Anne-Marie Voss'],
	['abdulrahman', 'Abdul Rehman'],
	['daniel orrick', 'Dan Orrick'],
	['dale john orrick', 'Dale Orrick']
])('%s finds %s as similar', (typed, name) => {
	expect(score(typed, name)).toBeLessThan(Infinity)
	expect(isSimilar(score(typed, name))).toBe(true)
})

test.each(['dale smith', 'lorna', 'dalesman', 'xo', '%', '.*', '_ _'])(
	'%s does not find Dale Orrick',
	typed => expect(score(typed, 'Dale Orrick')).toBe(Infinity)
)

test('any one slip in a name of four letters or more still finds it', () => {
	const slips = fc.tuple(
		fc.stringMatching(/^[a-z]{4,12}$/),
		fc.nat(),
		fc.stringMatching(/^[a-z]$/)
	)
	fc.assert(
		fc.property(slips, ([name, place, letter]) => {
			const at = place % (name.length - 1)
			const head = name.slice(0, at)
			for (const typed of [
				head + letter + name.slice(at),
				head + letter + name.slice(at + 1),
				head + name.slice(at + 1),
				head + name[at + 1] + name[at] + name.slice(at + 2)
			])
				expect(score(typed, `Roe ${name}`)).toBeLessThan(Infinity)
		}),
		{ seed: 8 }
	)
})

import pg from 'pg'
import { expect, test, vi } from 'vitest'

import {
	exportAreaReport,
	getAreaReport,
	printAreaReport
} from '@crime-watch/contract/area-report'
import { listMyIncidents, listMyPremises } from '@crime-watch/contract/desk'
import { searchGalleries } from '@crime-watch/contract/gallery-search'
import { listMyMeetings } from '@crime-watch/contract/meetings'
import { listNeeds } from '@crime-watch/contract/needs'

import { enrol, newPerson } from '#test/cast'
import { busyScheme } from '#test/desk'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const inOne = await newPerson(t)
const inFive = await newPerson(t)
for (let made = 0; made < 5; made++) {
	const { schemeId } = await busyScheme(t)
	await enrol(t, schemeId, inFive, 'coordinator')
	if (made === 0) await enrol(t, schemeId, inOne, 'coordinator')
}

test.each([
	{ view: listNeeds },
	{ view: listMyIncidents },
	{ view: listMyIncidents, query: { town: 'Avonbridge', ours: true } },
	{ view: listMyPremises },
	{ view: getAreaReport },
	{ view: getAreaReport, query: { ours: true } },
	{ view: exportAreaReport },
	{ view: printAreaReport },
	{ view: listMyMeetings },
	{ view: searchGalleries, query: { q: 'Orrick' } }
])(
	'$view.path makes as many queries for five schemes as for one',
	async ({ view, query }) => {
		async function queriesFor(who) {
			// The fewest of several, as a first request records that the person was seen, and job workers poll.
			const counts = []
			for (let turn = 0; turn < 4; turn++) {
				using sent = vi.spyOn(pg.Client.prototype, 'query')
				await t.call(who, view, { query })
				counts.push(sent.mock.calls.length)
			}
			return Math.min(...counts)
		}
		const forOne = await queriesFor(inOne)
		expect(forOne).toBeGreaterThan(1)
		expect(await queriesFor(inFive)).toBe(forOne)
	}
)

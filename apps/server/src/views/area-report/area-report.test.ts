import * as fc from 'fast-check'
import { expect, test, vi } from 'vitest'

import {
	type AreaChoice,
	exportAreaReport,
	getAreaReport,
	monthAfter,
	printAreaReport
} from '@crime-watch/contract/area-report'
import { listGallery } from '@crime-watch/contract/gallery'
import { confirmClaim } from '@crime-watch/contract/holdings'
import {
	incidentCategory,
	listIncidents
} from '@crime-watch/contract/incidents'
import { londonDay } from '@crime-watch/contract/london'
import { createPost } from '@crime-watch/contract/posts'
import { listActivity } from '@crime-watch/contract/reports'
import { ROLES } from '@crime-watch/contract/roles'

import { type Cast, castOf, editMembership, enrol, newPerson } from '#test/cast'
import { say, startChat } from '#test/chat'
import { addEntry, addIncident } from '#test/gallery'
import { claimNew, inDays, newBusiness } from '#test/organisations'
import { type SignIn, startTestServer } from '#test/server'

const t = await startTestServer()

const YEAR = { from: '2024-01-01', to: '2024-12-31' }
const IN_MAY = { occurredAt: '2024-05-05T12:00:00Z' }

const report = (who: SignIn, query: AreaChoice = YEAR) =>
	t.call(who, getAreaReport, { query })
const sum = (counts: number[]) => counts.reduce((a, b) => a + b, 0)
const post = (who: SignIn, { params }: Cast) =>
	t.call(who, createPost, {
		params,
		body: { title: 'Radio check', body: 'At ten.' }
	})

test('totals are the sums of what the person can read in each single scheme', async () => {
	const casts = [
		await castOf(t, 'Abbey'),
		await castOf(t, 'Mill'),
		await castOf(t, 'Wharf')
	]
	const incidents = fc.record({
		category: fc.constantFrom(...incidentCategory.options),
		occurredAt: fc
			.integer({ min: 0, max: 500 * 24 })
			.map(hours => new Date(Date.UTC(2023, 10, 1, hours)).toISOString())
	})
	for (const [at, { schemeId, member, coordinator }] of casts.entries()) {
		for (const fields of await fc.sample(incidents, {
			seed: at,
			numRuns: 15
		}))
			await addIncident(t, member, schemeId, fields)
		for (let ban = 0; ban <= at; ban++)
			await addEntry(t, coordinator, schemeId)
	}
	const place = fc.record({
		role: fc.constantFrom(...ROLES),
		status: fc.constantFrom(
			'active',
			'active',
			'active',
			'suspended',
			'removed',
			null
		)
	})
	const day = fc
		.integer({ min: 0, max: 500 })
		.map(days => londonDay(new Date(Date.UTC(2023, 10, 1 + days))))
	let counted = 0

	await fc.assert(
		fc.asyncProperty(
			fc.tuple(place, place, place),
			day,
			day,
			async (places, ...days) => {
				const [from = '', to = ''] = days.sort()
				const viewer = await newPerson(t)
				const readable = []
				const singles = []
				for (const [at, { schemeId, params }] of casts.entries()) {
					const { role, status } = places[at]!
					if (status) await enrol(t, schemeId, viewer, role)
					if (status && status !== 'active')
						await editMembership(t, schemeId, viewer, { status })
					const { schemes } = await report(viewer, {
						from,
						to,
						schemeIds: [schemeId]
					})
					singles.push(...schemes)
					if (
						(await t.send(viewer, listIncidents, { params }))
							.status === 403
					) {
						expect(schemes).toEqual([])
						continue
					}
					const { items } = await t.call(viewer, listIncidents, {
						params
					})
					readable.push(
						...items.filter(
							one =>
								londonDay(one.occurredAt) >= from &&
								londonDay(one.occurredAt) <= to
						)
					)
					const bans = await t.call(viewer, listGallery, {
						params,
						query: { status: 'active' }
					})
					expect(schemes[0]?.activeBans).toBe(bans.items.length)
					expect(
						[schemes[0]?.membersActive, schemes[0]?.quiet].map(
							figure => figure === null
						)
					).toEqual([role === 'member', role === 'member'])
				}

				const { totals, months, schemes } = await report(viewer, {
					from,
					to
				})
				expect(new Set(schemes)).toEqual(new Set(singles))
				for (const figure of [
					'incidents',
					'activeBans',
					'members',
					'membersActive'
				] as const)
					expect(totals[figure] ?? 0).toBe(
						sum(singles.map(one => one[figure] ?? 0))
					)
				expect(totals.incidents).toBe(readable.length)
				for (const [at, month] of months.entries())
					expect(totals.byMonth[at]).toBe(
						readable.filter(one =>
							londonDay(one.occurredAt).startsWith(month)
						).length
					)
				for (const category of incidentCategory.options)
					expect(totals.byCategory[category]).toBe(
						readable.filter(one => one.category === category).length
					)
				counted += readable.length
			}
		),
		{ seed: 8, numRuns: 15, plugins: [fc.unbiased()] }
	)
	expect(counted).toBeGreaterThan(30)
})

test('days and months are London’s, and a period is limited', async () => {
	const { schemeId, member } = await castOf(t)
	for (const occurredAt of [
		'2024-05-31T22:59:59Z',
		'2024-05-31T23:00:00Z',
		'2024-06-30T22:59:59Z',
		'2024-06-30T23:00:00Z'
	])
		await addIncident(t, member, schemeId, { occurredAt })
	expect(
		await report(member, { from: '2024-05-31', to: '2024-06-30' })
	).toMatchObject({
		months: ['2024-05', '2024-06'],
		totals: { byMonth: [1, 2] }
	})
	const today = inDays(t, 0)
	expect(await report(member, { to: '2999-01-01' })).toMatchObject({
		from: `${monthAfter(today, -11)}-01`,
		to: today
	})
	expect(
		(await report(member, { from: '2022-01-01', to: '2024-12-31' })).months
	).toHaveLength(36)
	for (const from of ['2021-12-31', '2025-01-01'])
		expect(
			(await t.send(member, getAreaReport, { query: { ...YEAR, from } }))
				.error.fields
		).toHaveProperty('from')
})

test('only approved bans that are in force today are counted', async () => {
	const { schemeId, coordinator, member } = await castOf(t)
	await addEntry(t, member, schemeId)
	for (const fields of [
		{},
		{ banEnd: inDays(t, 0) },
		{ banEnd: inDays(t, -1) },
		{ banStart: inDays(t, 1) },
		{ kind: 'interest' as const, banEnd: inDays(t, 9) }
	])
		await addEntry(t, coordinator, schemeId, fields)
	expect((await report(coordinator)).totals.activeBans).toBe(2)
})

async function chainInTwoOfThree() {
	const manager = await newPerson(t)
	const business = await newBusiness(t, manager)
	const casts = [
		await castOf(t, 'Abbey'),
		await castOf(t, '=Mill'),
		await castOf(t, 'Wharf')
	]
	for (const [at, cast] of casts.entries()) {
		const { schemeId, coordinator, member } = cast
		await enrol(t, schemeId, manager)
		const venue = `Kettle ${at}`
		const params = await claimNew(t, cast, business, venue)
		if (at < 2) await t.call(coordinator, confirmClaim, { params })
		await addIncident(t, member, schemeId, IN_MAY)
		for (let count = 0; count <= at; count++)
			await addIncident(t, member, schemeId, { ...IN_MAY, venue })
	}
	return { manager, casts }
}

test('an area manager’s version counts only confirmed premises, in schemes still open to them', async () => {
	const { manager, casts } = await chainInTwoOfThree()
	const ours = { ...YEAR, ours: true }
	expect(await report(manager)).toMatchObject({
		totals: { incidents: 9 },
		premises: null
	})
	expect(await report(manager, ours)).toMatchObject({
		totals: { incidents: 3, membersActive: null },
		schemes: [
			{ name: '=Mill', incidents: 2 },
			{ name: 'Abbey', incidents: 1 }
		],
		premises: [
			{ name: 'Kettle 1', incidents: 2 },
			{ name: 'Kettle 0', incidents: 1 }
		]
	})
	expect((await report(casts[0]!.member, ours)).schemes).toEqual([])

	await editMembership(t, casts[1]!.schemeId, manager, { status: 'removed' })
	expect(await report(manager, ours)).toMatchObject({
		totals: { incidents: 1 },
		premises: [{ name: 'Kettle 0' }]
	})
})

test('the spreadsheet holds every figure, and an export is logged in each scheme that it covers', async () => {
	const { manager, casts } = await chainInTwoOfThree()
	const query = { from: '2024-05-01', to: '2024-06-30', ours: true }
	const { body } = await t.send(manager, exportAreaReport, { query })
	expect(body.trim().split('\r\n')).toEqual([
		'Level,Name,Town,First day,Last day,Active bans,Members,Members active,Last active,Quiet,Incidents at our premises,Theft,Violence,Abuse,Drugs,Damage,Other,2024-05,2024-06',
		'Total,,,2024-05-01,2024-06-30,0,8,,,,3,3,0,0,0,0,0,3,0',
		"Scheme,'=Mill,Avonbridge,2024-05-01,2024-06-30,0,4,,,,2,2,0,0,0,0,0,2,0",
		'Scheme,Abbey,Avonbridge,2024-05-01,2024-06-30,0,4,,,,1,1,0,0,0,0,0,1,0',
		'Premises,Kettle 1,Avonbridge,2024-05-01,2024-06-30,,,,,,2,2,0,0,0,0,0,2,0',
		'Premises,Kettle 0,Avonbridge,2024-05-01,2024-06-30,,,,,,1,1,0,0,0,0,0,1,0'
	])
	const logged = []
	for (const { coordinator, params } of casts)
		logged.push(
			(
				await t.call(coordinator, listActivity, {
					params,
					query: { type: 'report' }
				})
			).items.length
		)
	expect(logged).toEqual([1, 1, 0])
	expect(
		(await t.send(await newPerson(t), exportAreaReport)).error.code
	).toBe('no_schemes')
})

test('twenty schemes fit one page that names nobody', async () => {
	const officer = await newPerson(t, { displayName: 'Jo Marsh' })
	for (let count = 0; count < 20; count++) {
		const { schemeId, member, coordinator } = await castOf(
			t,
			`Watch ${count}`
		)
		await enrol(t, schemeId, officer, 'authority')
		await addIncident(t, member, schemeId, IN_MAY)
		if (count === 0) await addEntry(t, coordinator, schemeId)
	}

	const { default: Document } = await import('pdfkit')
	const written = vi.spyOn(Document.prototype, 'text')
	const { bytes } = await t.send(officer, printAreaReport, {
		query: { ...YEAR, from: '2022-01-01' }
	})
	const words = written.mock.calls.map(([text]) => text).join('\n')
	written.mockRestore()
	expect(bytes.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1)
	expect(words).toMatch(/Incidents\n20\n.*Active bans\n1\n.*8 others\n8\n/s)
	expect(words + bytes.toString('latin1')).not.toMatch(
		/Marsh|Orrick|Dunn|Brook|Thorne|Quay Stores|bottles|example\.com/
	)
})

test('a scheme goes quiet without its own members, whatever officers do', async () => {
	const officer = await newPerson(t)
	const [posting, chatting, silent] = [
		await castOf(t, 'A'),
		await castOf(t, 'B'),
		await castOf(t, 'C')
	]
	for (const { schemeId } of [posting, chatting, silent])
		await enrol(t, schemeId, officer, 'authority')
	const founded = inDays(t, 0).slice(0, 7)
	expect((await report(officer, {})).schemes.map(one => one.quiet)).toEqual([
		false,
		false,
		false
	])

	// In two steps, because a sign-in lapses after sixty days unused.
	for (let step = 0; step < 2; step++) {
		await t.advance({ days: 50 })
		for (const who of [
			officer,
			posting.member,
			chatting.member,
			chatting.coordinator,
			silent.coordinator
		])
			await report(who)
	}
	await post(posting.member, posting)
	await post(officer, silent)
	await t.call(silent.coordinator, exportAreaReport)
	const thread = await startChat(
		t,
		chatting.schemeId,
		'direct',
		chatting.member,
		chatting.coordinator
	)
	await say(t, chatting.member, thread, 'Hello')

	const today = inDays(t, 0)
	const lately = { from: today }
	const thisMonth = today.slice(0, 7)
	expect(await report(officer, lately)).toMatchObject({
		totals: { members: 12, membersActive: 2 },
		schemes: [
			{ quiet: false, lastActiveMonth: thisMonth, membersActive: 1 },
			// Who chatted, and on which day, is nobody else's business.
			{ quiet: false, lastActiveMonth: thisMonth, membersActive: 0 },
			{ quiet: true, lastActiveMonth: founded, membersActive: 1 }
		]
	})
	expect((await report(posting.member, lately)).schemes).toMatchObject([
		{ members: 4, quiet: null, lastActiveMonth: null, membersActive: null }
	])
})

import Papa from 'papaparse'
import { expect, test } from 'vitest'

import { getMe } from '@crime-watch/contract/auth'
import { createInvite } from '@crime-watch/contract/invites'
import {
	type MemberFilter,
	countMembers,
	exportMembers,
	getMember,
	listAccess,
	listMemberHistory,
	listMembers
} from '@crime-watch/contract/members'
import { membershipStatus } from '@crime-watch/contract/membership'
import { attachStaff, createPremises } from '@crime-watch/contract/premises'
import { decideReview } from '@crime-watch/contract/reviews'
import { ROLES } from '@crime-watch/contract/roles'

import { everyRow } from '#access/paging'
import type { TestMember } from '#test/cast'
import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { params, coordinator, authority, member, manager, at, add, patch } =
	await managedCast(t)
const sian = await add('Siân O’Brien')
const away = await add('Una Away')
const gone = await add('Gil Gone')
await patch(coordinator, away, { status: 'suspended', reason: 'Shared a PIN' })
await patch(coordinator, gone, { status: 'removed' })
const cafe = await t.call(coordinator, createPremises, {
	params,
	body: { name: 'Café Rouge' }
})
await t.call(coordinator, attachStaff, {
	params: { ...at(sian), premisesId: cafe.id },
	body: {}
})
await t.call(coordinator, createInvite, {
	params,
	body: { email: 'newcomer@example.com', role: 'member' }
})

async function names(query: MemberFilter, viewer = coordinator) {
	const { items } = await t.call(viewer, listMembers, { params, query })
	return items.map(item => item.displayName)
}

test.each(['SIAN', 'obrien', "o'brien siân", 'cafe', 'sian ROUGE'])(
	'%j finds a name or premises whatever its case or accents',
	async q => {
		expect(await names({ q }, member)).toEqual([sian.displayName])
	}
)

test('letters with a stroke, or joined, are found by their plain spelling', async () => {
	const cast = await managedCast(t)
	await cast.add('Łukasz Sørensen-Weiß')
	const { items } = await t.call(cast.member, listMembers, {
		params: cast.params,
		query: { q: 'lukasz sorensen weiss' }
	})
	expect(items).toMatchObject([{ displayName: 'Łukasz Sørensen-Weiß' }])
})

test('the whole directory, page by page, is in the same form as what a search finds', async () => {
	const cast = await managedCast(t)
	await cast.patch(
		cast.coordinator,
		await cast.add('Tess "T" 2027-01-06T07:06:38+00:00'),
		{
			status: 'suspended',
			suspendedUntil: '2099-06-01T10:00:00.120Z',
			endsAt: '2099-07-01T00:00:00.000Z'
		}
	)
	for (const viewer of [cast.coordinator, cast.member]) {
		const read = (query: object) =>
			t.call(viewer, listMembers, {
				params: cast.params,
				query,
				headers: { 'x-background': '1' }
			})
		const paged = await Array.fromAsync(
			everyRow(cursor => read({ cursor, limit: 2 }))
		)
		const searched = await read({ q: 'e' })
		expect(paged.length).toBe(viewer === cast.member ? 4 : 5)
		expect(
			paged.filter(row => row.displayName.includes('e') || row.email)
		).toEqual(searched.items)
	}
})

test('a search is text, not a pattern', async () => {
	expect(await names({ q: '%' })).toEqual([])
})

test('only managers search by address, or see addresses, last use and those kept out', async () => {
	expect(await names({ q: sian.email }, manager)).toEqual([sian.displayName])
	expect(await names({ q: sian.email }, member)).toEqual([])
	expect(await names({}, manager)).toContain('Una Away')
	expect(await names({}, member)).not.toContain('Una Away')

	const seen = JSON.stringify([
		await t.call(member, listMembers, { params }),
		await t.call(member, listMembers, {
			params,
			query: { status: 'invited' }
		}),
		await t.call(member, getMember, { params: at(sian) })
	])
	expect(seen).not.toMatch(/@|lastSeenAt/)
	for (const query of [
		{ status: 'suspended' },
		{ status: 'removed' },
		{ unseen: true }
	] as const)
		expect(
			(await t.send(member, listMembers, { params, query })).status
		).toBe(403)
	expect((await t.send(member, getMember, { params: at(away) })).status).toBe(
		404
	)
	expect(await t.call(member, countMembers, { params })).toMatchObject({
		listed: 5,
		status: { suspended: 0, removed: 0 }
	})
})

test('each filter shows as many as its count says', async () => {
	expect(await names({ status: 'suspended' })).toEqual(['Una Away'])
	expect(await names({ status: 'removed' })).toEqual(['Gil Gone'])
	expect(await names({ role: 'authority' })).toEqual(['Arun Thorne'])
	expect(await names({ premisesId: cafe.id })).toEqual([sian.displayName])
	expect(await names({ permission: 'member_manage' })).toEqual([
		'Cora Dunn',
		'Gina Marsh'
	])
	expect(await t.call(coordinator, countMembers, { params })).toMatchObject({
		listed: 6,
		status: { active: 5, suspended: 1, removed: 1, invited: 1 },
		role: { coordinator: 1, authority: 1, member: 4 },
		permission: { member_manage: 2 }
	})
})

test.each([
	{ q: 'newcomer' },
	{ q: 'gone' },
	{ role: 'authority' },
	{ role: 'member', q: 'a' },
	{ premisesId: cafe.id }
] as const)('the counts follow a search or filter (%#)', async query => {
	const counts = await t.call(coordinator, countMembers, { params, query })
	expect(counts.listed).toBe((await names(query)).length)
	for (const status of membershipStatus.options)
		expect(await names({ ...query, status })).toHaveLength(
			counts.status[status]
		)
	for (const role of ROLES)
		expect(await names({ ...query, role })).toHaveLength(counts.role[role])
})

test('someone invited shows as invited, with no user', async () => {
	const { items } = await t.call(coordinator, listMembers, {
		params,
		query: { status: 'invited', q: 'newcomer' }
	})
	expect(items).toMatchObject([
		{ status: 'invited', userId: null, email: 'newcomer@example.com' }
	])
})

test('pages join up', async () => {
	const first = await t.call(coordinator, listMembers, {
		params,
		query: { limit: 4 }
	})
	const rest = await t.call(coordinator, listMembers, {
		params,
		query: { cursor: first.next! }
	})
	expect(
		[...first.items, ...rest.items].map(item => item.displayName)
	).toEqual(await names({}))
})

test('says who can see the gallery, and who is kept out', async () => {
	const admitted = await t.call(manager, listAccess, { params })
	expect(admitted).toMatchObject({
		admitted: 5,
		keptOut: 1,
		items: { length: 5 }
	})
	const { items } = await t.call(manager, listAccess, {
		params,
		query: { keptOut: true }
	})
	expect(items).toMatchObject([
		{ displayName: 'Una Away', barrier: 'suspended' }
	])
})

test('history says who changed what, to managers and to the person', async () => {
	await patch(coordinator, member, { role: 'authority' })
	const { items } = await t.call(member, listMemberHistory, {
		params: at(member)
	})
	expect(items[0]).toMatchObject({
		text: 'Cora Dunn changed the role of Mel Brook',
		changes: [
			'Role: Member to Authority',
			'Gained: Urgent posts, Manage incidents'
		]
	})
	expect(
		(await t.send(authority, listMemberHistory, { params: at(member) }))
			.status
	).toBe(403)
})

test('history names the premises, a review’s decision and a suspension’s end', async () => {
	const history = async (who: TestMember) =>
		(
			await t.call(coordinator, listMemberHistory, { params: at(who) })
		).items.map(entry => entry.changes)
	await t.call(coordinator, decideReview, {
		params: at(sian),
		body: { decision: 'keep' }
	})
	expect((await history(sian)).slice(0, 2)).toEqual([
		['Decision: keep'],
		['Premises: Café Rouge']
	])

	await patch(coordinator, away, { suspendedUntil: '2099-01-05T00:00:00Z' })
	await patch(coordinator, away, { suspendedUntil: null })
	expect((await history(away)).slice(0, 2)).toEqual([
		['Suspended until someone lifts it'],
		['Suspended until 5 January 2099']
	])
})

test('a name stays text in the spreadsheet and in email', async () => {
	const other = await managedCast(t)
	const formula = await other.add('=HYPERLINK("https://example.com","x")')
	const bold = await other.add('<b>Bo</b>', 'coordinator')
	const { body, headers } = await t.send(other.manager, exportMembers, {
		params: other.params
	})
	const { data } = Papa.parse<Record<string, string>>(body, {
		header: true,
		skipEmptyLines: true
	})
	expect(headers['content-disposition']).toMatch(/members-.*\.csv/)
	expect(data).toHaveLength(6)
	expect(data.find(row => row.Email === formula.email)).toMatchObject({
		Name: `'${formula.displayName}`,
		Role: 'Member',
		'Upload files': 'Yes',
		'Urgent posts': 'No'
	})
	expect(
		(await t.send(other.member, exportMembers, { params: other.params }))
			.status
	).toBe(403)

	await other.patch(bold, formula, {
		status: 'suspended',
		reason: '<i>why</i>'
	})
	const [letter] = await t.mailTo(formula.email)
	expect(letter.html).toContain('&lt;b&gt;Bo')
	expect(letter.html).not.toMatch(/<[bi]>/)
})

test('someone who has not opened the app for 30 days is not seen lately', async () => {
	await t.advance({ days: 31 })
	for (const person of [coordinator, authority, member, manager])
		await t.call(person, getMe)
	expect(await names({ unseen: true })).toEqual([
		sian.displayName,
		'Una Away'
	])
	expect((await t.call(coordinator, countMembers, { params })).unseen).toBe(2)
})

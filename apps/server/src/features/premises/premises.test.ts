import { describe, expect, test } from 'vitest'

import {
	attachStaff,
	createPremises,
	deletePremises,
	editPremises,
	getPremises,
	listPremises
} from '@crime-watch/contract/premises'

import { OPERATOR, write } from '#access/write'
import { castOf } from '#test/cast'
import { startTestServer } from '#test/server'

import { matchOrCreatePremises } from './index.ts'

const t = await startTestServer()

describe('postcodes', async () => {
	const { params, coordinator } = await castOf(t)
	const { id } = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'The Anchor' }
	})
	const set = (postcode: string) =>
		t.send(coordinator, editPremises, {
			params: { ...params, premisesId: id },
			body: { postcode }
		})

	test.each([
		['ab12cd', 'AB1 2CD'],
		['  Ab1   2cD ', 'AB1 2CD'],
		['a b 1 2 c d', 'AB1 2CD'],
		['AB1-2CD.', 'AB1 2CD'],
		['ab1\u00a02cd', 'AB1 2CD'],
		['ab10 Oxy', 'AB10 0XY'],
		['w1a1aa', 'W1A 1AA'],
		['m11ae', 'M1 1AE'],
		['', '']
	])('%j is stored as %j', async (typed, stored) => {
		expect((await set(typed)).body.postcode).toBe(stored)
	})

	test.each(['AB1', '90210', 'AB1 2CDE', 'not known'])(
		'%j is refused at its field',
		async typed => {
			const { status, error } = await set(typed)
			expect([status, Object.keys(error.fields)]).toEqual([
				400,
				['postcode']
			])
		}
	)
})

test('a name is taken whatever its case, accents or apostrophes, in that scheme only', async () => {
	const { params, coordinator } = await castOf(t)
	const other = await castOf(t)
	await t.call(coordinator, createPremises, {
		params,
		body: { name: 'Zoë’s Café' }
	})
	const body = { name: "  ZOE'S   cafe" }
	const { status, error } = await t.send(coordinator, createPremises, {
		params,
		body
	})
	expect([status, error.fields.name]).toEqual([
		409,
		expect.stringContaining('Zoë’s Café')
	])
	expect(
		(
			await t.send(other.coordinator, createPremises, {
				params: other.params,
				body
			})
		).status
	).toBeLessThan(300)
})

test('an edit keeps what it leaves out, and cannot overwrite a newer one', async () => {
	const { params, coordinator } = await castOf(t)
	const made = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'The Anchor', address: '4 Quay Street' }
	})
	const edit = (body: object) =>
		t.send(coordinator, editPremises, {
			params: { ...params, premisesId: made.id },
			body
		})
	expect(
		(await edit({ name: 'THE ANCHOR', version: made.version })).body
	).toMatchObject({ name: 'THE ANCHOR', address: '4 Quay Street' })
	expect(
		(await edit({ address: '', version: made.version })).error.code
	).toBe('edited_elsewhere')
})

test('the list is searched by name, street or postcode, and pages in name order', async () => {
	const { params, coordinator, member } = await castOf(t)
	for (const body of [
		{ name: 'Zest', address: '1 Mill Lane' },
		{ name: 'Éclair', postcode: 'AB1 2CD' },
		{ name: 'anchor' }
	])
		await t.call(coordinator, createPremises, { params, body })
	const names = async (query: object) =>
		(await t.call(member, listPremises, { params, query })).items.map(
			({ name }) => name
		)

	expect(await names({ q: 'ecl' })).toEqual(['Éclair'])
	expect(await names({ q: 'MILL' })).toEqual(['Zest'])
	expect(await names({ q: 'ab12' })).toEqual(['Éclair'])
	expect(await names({ q: '%' })).toEqual([])
	expect(await names({ limit: 2 })).toEqual(['anchor', 'Éclair'])
	const { next } = await t.call(member, listPremises, {
		params,
		query: { limit: 2 }
	})
	expect(await names({ cursor: next })).toEqual(['Zest'])
})

test('only managers keep the list, and the phone number is for them and its own staff', async () => {
	const { params, coordinator, authority, member } = await castOf(t)
	const body = { name: 'The Anchor', phone: '01632 960123' }
	expect(
		(await t.send(member, createPremises, { params, body })).status
	).toBe(403)
	const at = {
		...params,
		premisesId: (
			await t.call(coordinator, createPremises, { params, body })
		).id
	}
	await t.call(coordinator, attachStaff, {
		params: { ...at, membershipId: member.membershipId },
		body: {}
	})

	const phones = []
	for (const viewer of [coordinator, member, authority])
		phones.push((await t.call(viewer, getPremises, { params: at })).phone)
	expect(phones).toEqual([body.phone, body.phone, null])
	expect(
		(await t.send(member, editPremises, { params: at, body })).status
	).toBe(403)
	expect((await t.send(member, deletePremises, { params: at })).status).toBe(
		403
	)

	await t.call(coordinator, deletePremises, { params: at })
	expect((await t.call(member, listPremises, { params })).items).toEqual([])
})

test('thousands of names are matched or added at once, each premises once', async () => {
	const { schemeId, params, coordinator } = await castOf(t)
	const existing = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'Café Nord' }
	})
	const shops = Array.from(
		{ length: 5000 },
		(_, n) => `${n < 2500 ? 'Shop' : 'SHOP'} ${n % 2500}`
	)
	const ids = await write(t.server, OPERATOR, change =>
		matchOrCreatePremises(change, schemeId, [...shops, 'cafe nord', ' '])
	)

	expect(ids.get('cafe nord')).toBe(existing.id)
	expect(ids.get('SHOP 7')).toBe(ids.get('Shop 7'))
	expect(ids.has(' ')).toBe(false)
	expect(new Set(ids.values()).size).toBe(2501)
	const { items } = await t.call(coordinator, listPremises, {
		params,
		query: { q: 'shop 2499' }
	})
	expect(items.map(({ name }) => name)).toEqual(['Shop 2499'])
})

test('a name is matched with or without “The”, and with “&” or “and”', async () => {
	const { schemeId, params, coordinator } = await castOf(t)
	const listed = []
	for (const name of ['The King’s Head', 'The Bell', 'Bell'])
		listed.push(
			(
				await t.call(coordinator, createPremises, {
					params,
					body: { name }
				})
			).id
		)
	const typed = [
		'Kings Head',
		'the bell',
		'bell',
		'Fox & Hounds',
		'The Fox and Hounds'
	]
	const ids = await write(t.server, OPERATOR, change =>
		matchOrCreatePremises(change, schemeId, typed)
	)
	const fox = ids.get('Fox & Hounds')
	expect(typed.map(name => ids.get(name))).toEqual([...listed, fox, fox])
	expect(
		(await t.call(coordinator, listPremises, { params })).items
	).toHaveLength(4)
})

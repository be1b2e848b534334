import { expect, test } from 'vitest'

import {
	listMyIncidents,
	listMyPremises,
	setIncidentStatuses
} from '@crime-watch/contract/desk'
import { confirmClaim, endClaim } from '@crime-watch/contract/holdings'
import { getIncident, updateIncident } from '@crime-watch/contract/incidents'

import { castOf, enrol } from '#test/cast'
import { allOf } from '#test/desk'
import { addIncident } from '#test/gallery'
import { claimNew, newBusiness } from '#test/organisations'
import { startTestServer } from '#test/server'

const t = await startTestServer()

const idsFor = async (who, query) =>
	(await allOf(t, who, listMyIncidents, { query })).map(({ id }) => id)

test('filters by scheme, town, category, status and London days', async () => {
	const [a, b, other] = [await castOf(t), await castOf(t), await castOf(t)]
	await t.db
		.updateTable('schemes')
		.set({ town: 'Saltmere' })
		.where('id', '=', b.schemeId)
		.execute()
	const officer = await enrol(t, b.schemeId, a.authority, 'authority')
	const add = async ({ member, schemeId }, occurredAt, category = 'theft') =>
		(await addIncident(t, member, schemeId, { occurredAt, category })).id
	// The clocks went back on 25 October, which made it 25 hours long.
	const before = await add(a, '2020-10-24T22:59:59Z')
	const first = await add(b, '2020-10-24T23:00:00Z', 'drugs')
	const last = await add(a, '2020-10-25T23:59:59Z', 'drugs')
	const after = await add(b, '2020-10-26T00:00:00Z')
	await add(other, '2020-10-25T12:00:00Z')
	await t.call(officer, updateIncident, {
		params: { ...a.params, incidentId: last },
		body: { status: 'closed' }
	})

	for (const [query, expected] of [
		[{ limit: 1 }, [after, last, first, before]],
		[{ schemeIds: [a.schemeId, other.schemeId] }, [last, before]],
		[{ town: 'saltmere' }, [after, first]],
		[{ category: 'drugs' }, [last, first]],
		[{ category: 'drugs', status: 'open' }, [first]],
		[{ from: '2020-10-25', to: '2020-10-25' }, [last, first]]
	])
		expect(await idsFor(officer, query), JSON.stringify(query)).toEqual(
			expected
		)
	const backwards = await t.send(officer, listMyIncidents, {
		query: { from: '2020-10-26', to: '2020-10-25' }
	})
	expect(backwards.error.fields).toEqual({
		to: 'The last day cannot be before the first.'
	})
})

test('“our premises” are those whose claim stands confirmed', async () => {
	const cast = await castOf(t)
	const { member: manager, coordinator, authority, schemeId } = cast
	const params = await claimNew(
		t,
		cast,
		await newBusiness(t, manager),
		'Kettle'
	)
	const ours = await addIncident(t, authority, schemeId, { venue: 'Kettle' })
	await addIncident(t, manager, schemeId)

	expect(
		await allOf(t, manager, listMyPremises, { query: { q: 'KET' } })
	).toEqual([{ id: params.premisesId, schemeId, name: 'Kettle' }])
	expect(await idsFor(manager, { premisesId: params.premisesId })).toEqual([
		ours.id
	])
	expect(await idsFor(manager, { ours: true })).toEqual([])
	await t.call(coordinator, confirmClaim, { params })
	expect(await idsFor(manager, { ours: true })).toEqual([ours.id])
	expect(await idsFor(authority, { ours: true })).toEqual([])
	await t.call(coordinator, endClaim, { params })
	expect(await idsFor(manager, { ours: true })).toEqual([])
})

test('a bulk change asks each scheme’s policy, logs in each and goes on past a refusal', async () => {
	const casts = [
		await castOf(t),
		await castOf(t),
		await castOf(t),
		await castOf(t)
	]
	const officer = casts[0].authority
	await enrol(t, casts[1].schemeId, officer, 'authority')
	await enrol(t, casts[2].schemeId, officer, 'member')
	const made = await Promise.all(
		casts.map(({ member, schemeId }) => addIncident(t, member, schemeId))
	)
	const ids = made.map(({ id }) => id)
	await t.call(officer, updateIncident, {
		params: made[0].params,
		body: { policeReference: 'WX/1' }
	})

	const { done, refused } = await t.call(officer, setIncidentStatuses, {
		body: { ids: [...ids, ids[0]], status: 'closed' }
	})
	expect(done).toBe(2)
	expect(
		Object.fromEntries(refused.map(({ id, reason }) => [id, reason]))
	).toEqual({
		[ids[2]]: expect.stringContaining('permission'),
		[ids[3]]: (
			await t.send(officer, getIncident, {
				params: { ...casts[0].params, incidentId: 'none' }
			})
		).error.message
	})
	expect(
		await Promise.all(
			made.map(({ params }, at) =>
				t.call(casts[at].member, getIncident, { params })
			)
		)
	).toMatchObject([
		{ status: 'closed', policeReference: 'WX/1' },
		{ status: 'closed' },
		{ status: 'open' },
		{ status: 'open' }
	])
	const logged = await t.db
		.selectFrom('activity')
		.select('schemeId')
		.where('action', '=', 'incident.closed')
		.where('actorId', '=', officer.id)
		.execute()
	expect(logged.map(row => row.schemeId).sort()).toEqual(
		[casts[0].schemeId, casts[1].schemeId].sort()
	)
})

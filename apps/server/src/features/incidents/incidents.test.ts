import { expect, test } from 'vitest'

import { confirmDeletion, requestDeletion } from '@crime-watch/contract/erasure'
import { approveEntry, removeEntry } from '@crime-watch/contract/gallery'
import {
	getIncident,
	listIncidents,
	reportIncident,
	updateIncident
} from '@crime-watch/contract/incidents'
import { shift } from '@crime-watch/contract/london'
import { FORMER_MEMBER } from '@crime-watch/contract/people'
import { createPremises, deletePremises } from '@crime-watch/contract/premises'

import { everyRow, paginateAcross } from '#access/paging'
import { scopeOf } from '#access/standing'
import { write } from '#access/write'
import { PASSWORD, castOf, enrol, newPerson } from '#test/cast'
import { A_THEFT, addEntry, addIncident } from '#test/gallery'
import { startTestServer } from '#test/server'
import { aPhoto, canOpen, isStored, upload } from '#test/uploads'

import { INCIDENT_ORDER, changeIncident, visibleIncidents } from './index.ts'

const t = await startTestServer()

const listed = async (who, params, query = {}) =>
	(await t.call(who, listIncidents, { params, query })).items.map(
		incident => incident.id
	)
const told = async ({ id }) =>
	(
		await t.db
			.selectFrom('notifications')
			.select(['userId', 'text'])
			.where('targetId', '=', id)
			.orderBy('createdAt')
			.orderBy('userId')
			.execute()
	).map(row => [row.userId, row.text])
const logged = async ({ id }) =>
	(
		await t.db
			.selectFrom('activity')
			.select('action')
			.where('targetId', '=', id)
			.orderBy('id')
			.execute()
	).map(row => row.action)

test('a report is open, seen with its photos by every member, and sent once however often it is resent', async () => {
	const { params, schemeId, coordinator, authority, member } = await castOf(t)
	const other = await enrol(t, schemeId, await newPerson(t))
	const photo = await upload(t, member, schemeId, await aPhoto())
	const fields = {
		photoIds: [photo.id],
		clientId: 'queued',
		status: 'closed'
	}
	const incident = await addIncident(t, member, schemeId, fields)
	expect(await addIncident(t, member, schemeId, fields)).toMatchObject({
		id: incident.id,
		clientId: 'queued'
	})

	expect(
		(await t.call(other, listIncidents, { params })).items
	).toMatchObject([
		{
			...A_THEFT,
			status: 'open',
			reporterId: member.id,
			photoIds: [photo.id],
			clientId: null
		}
	])
	expect(await canOpen(t, other, photo.id)).toBe(true)
	expect(await canOpen(t, await newPerson(t), photo.id)).toBe(false)
	expect(await logged(incident)).toEqual(['incident.reported'])
	expect(await told(incident)).toEqual([
		[coordinator.id, 'New incident'],
		[authority.id, 'New incident']
	])
})

test('an incident in the future is refused at that field, allowing for a fast clock', async () => {
	const { params, member } = await castOf(t)
	const reportIn = minutes =>
		t.send(member, reportIncident, {
			params,
			body: { ...A_THEFT, occurredAt: shift(t.clock.now(), { minutes }) }
		})
	const { status, error } = await reportIn(6)
	expect([status, Object.keys(error.fields)]).toEqual([400, ['occurredAt']])
	expect((await reportIn(4)).status).toBe(200)
})

test('a venue on this scheme’s list keeps its premises id, and outlives the premises', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const elsewhere = await castOf(t)
	const { id: premisesId } = await t.call(coordinator, createPremises, {
		params,
		body: { name: 'Café Noor' }
	})
	const venue = 'cafe noor'
	const there = await addIncident(t, member, schemeId, { venue })
	expect([
		there.premisesId,
		(await addIncident(t, member, schemeId)).premisesId,
		(await addIncident(t, elsewhere.member, elsewhere.schemeId, { venue }))
			.premisesId
	]).toEqual([premisesId, null, null])
	await t.call(coordinator, deletePremises, {
		params: { schemeId, premisesId }
	})
	expect(await t.call(member, getIncident, there)).toMatchObject({
		venue,
		premisesId: null
	})
})

test('a link shows only while its entry can be seen', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const other = await enrol(t, schemeId, await newPerson(t))
	const entry = await addEntry(t, member, schemeId)
	const link = { galleryEntryId: entry.id }
	const incident = await addIncident(t, member, schemeId, link)
	await addIncident(t, member, schemeId)
	const sight = async who => [
		(await t.call(who, getIncident, incident)).galleryEntryId,
		await listed(who, params, link)
	]
	const reportAs = who =>
		t.send(who, reportIncident, { params, body: { ...A_THEFT, ...link } })

	expect(await sight(member)).toEqual([entry.id, [incident.id]])
	expect(await sight(other)).toEqual([null, []])
	expect((await reportAs(other)).status).toBe(404)

	await t.call(coordinator, approveEntry, entry)
	expect(await sight(other)).toEqual([entry.id, [incident.id]])

	await t.call(coordinator, removeEntry, entry)
	expect(await sight(coordinator)).toEqual([null, []])
	expect(
		(await reportAs(other)).body,
		'a report queued before the removal'
	).toMatchObject({ status: 'open', galleryEntryId: null })
})

test('status and police reference need incident_manage, and each change is logged once', async () => {
	const { schemeId, authority, member } = await castOf(t)
	const warden = await enrol(t, schemeId, await newPerson(t), 'member', [
		'incident_manage'
	])
	const incident = await addIncident(t, member, schemeId)
	const update = (who, body) =>
		t.send(who, updateIncident, { params: incident.params, body })
	expect((await update(member, { status: 'closed' })).status).toBe(403)
	expect((await update(member, { policeReference: '1' })).status).toBe(403)

	await update(authority, { policeReference: ' 42/27 ' })
	await update(warden, { status: 'reviewing' })
	expect((await update(warden, { status: 'reviewing' })).body).toMatchObject({
		status: 'reviewing',
		policeReference: '42/27'
	})
	expect(
		(await update(warden, { status: 'closed', policeReference: '' })).body
	).toMatchObject({ status: 'closed', policeReference: null })
	expect(await logged(incident)).toEqual([
		'incident.reported',
		'incident.referenced',
		'incident.reviewing',
		'incident.referenced',
		'incident.closed'
	])
	expect((await told(incident)).slice(-2)).toEqual([
		[member.id, 'Your incident is being reviewed'],
		[member.id, 'Your incident has been closed']
	])
})

test('one change can close incidents in several schemes, asking each scheme’s policy', async () => {
	const casts = [await castOf(t), await castOf(t), await castOf(t)]
	const officer = casts[0].authority
	await enrol(t, casts[1].schemeId, officer, 'member')
	const incidents = []
	for (const { member, schemeId } of casts)
		incidents.push(await addIncident(t, member, schemeId))
	const outcomes = []
	await write(
		t.server,
		{ kind: 'user', userId: officer.id },
		async change => {
			const scope = scopeOf(officer.id, change.now)
			for (const { id } of incidents.toReversed())
				outcomes.push(
					await changeIncident(change, scope, id, {
						status: 'closed'
					}).catch(refusal => refusal.status)
				)
		}
	)
	expect(outcomes).toEqual([404, 403, undefined])
	expect(await Promise.all(incidents.map(logged))).toEqual([
		['incident.reported', 'incident.closed'],
		['incident.reported'],
		['incident.reported']
	])
})

test('pages run by when each happened, and filter by status', async () => {
	const { params, schemeId, authority, member } = await castOf(t)
	const on = day =>
		addIncident(t, member, schemeId, {
			occurredAt: `2020-01-0${day}T12:00:00+01:00`
		})
	const [second, first, third] = [await on(2), await on(1), await on(3)]
	await t.call(authority, updateIncident, {
		params: first.params,
		body: { status: 'closed' }
	})
	const page = await t.call(member, listIncidents, {
		params,
		query: { limit: 2 }
	})
	expect([
		...page.items.map(incident => incident.id),
		...(await listed(member, params, { cursor: page.next }))
	]).toEqual([third.id, second.id, first.id])
	expect(await listed(member, params, { status: 'closed' })).toEqual([
		first.id
	])
})

test('pages over several schemes hold each visible incident once, in order', async () => {
	const casts = [await castOf(t), await castOf(t), await castOf(t)]
	const officer = casts[0].authority
	await enrol(t, casts[1].schemeId, officer)
	for (const [at, day] of [9, 2, 9, 8, 5, 1, 7, 5, 3, 5, 4].entries()) {
		const { member, schemeId } = casts[at % casts.length]
		await addIncident(t, member, schemeId, {
			occurredAt: `2020-01-0${day}T12:00:00Z`
		})
	}
	const scope = scopeOf(officer.id, t.clock.now().toISOString())
	const visible = within => visibleIncidents(t.db, within)
	const whole = await visible(scope)
		.orderBy('occurredAt', 'desc')
		.orderBy('id', 'desc')
		.execute()
	expect(whole).toHaveLength(8)
	for (const limit of [1, 2, 3, 8])
		expect(
			await Array.fromAsync(
				everyRow(cursor =>
					paginateAcross(
						{ db: t.db, scope },
						visible,
						{ cursor, limit },
						INCIDENT_ORDER
					)
				)
			)
		).toEqual(whole)
})

test('an erased reporter’s text stays under “Former member”, and the gallery keeps its photos', async () => {
	const { params, schemeId, coordinator, member } = await castOf(t)
	const photo = await upload(t, member, schemeId, await aPhoto())
	const entry = await addEntry(t, member, schemeId)
	await t.call(coordinator, approveEntry, entry)
	const incident = await addIncident(t, member, schemeId, {
		photoIds: [photo.id]
	})
	await t.call(member, requestDeletion, { body: { password: PASSWORD } })
	await t.call(coordinator, confirmDeletion, {
		params: { ...params, membershipId: member.membershipId }
	})
	expect(await t.call(coordinator, getIncident, incident)).toMatchObject({
		description: A_THEFT.description,
		reporter: { displayName: FORMER_MEMBER },
		photos: []
	})
	expect([
		await isStored(t, photo.id),
		await isStored(t, entry.photoIds[0])
	]).toEqual([false, true])
})

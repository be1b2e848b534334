import { expect, test } from 'vitest'

import { saveHomepage } from '@crime-watch/contract/homepage'
import { revokeInvite } from '@crime-watch/contract/invite-follow-up'
import { inviteInBulk } from '@crime-watch/contract/invites'
import {
	answerJoinRequests,
	askToJoin,
	getJoinLink,
	getMyJoinRequest,
	listJoinRequests,
	previewJoinLink,
	printPoster,
	printSlips,
	replaceJoinLink,
	setJoinLink,
	withdrawJoinRequest
} from '@crime-watch/contract/joining'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { listNotices } from '@crime-watch/contract/notices'
import { listPosts } from '@crime-watch/contract/posts'

import { OPERATOR, write } from '#access/write'
import { castOf, editMembership, enrol, newPerson } from '#test/cast'
import { startTestServer } from '#test/server'

import { switchOn } from './examples.ts'

const t = await startTestServer()

async function scene(name?: string) {
	const cast = await castOf(t, name)
	const { params, coordinator } = cast
	const link = await switchOn(t, cast)
	const waiting = async () =>
		(await t.call(coordinator, listJoinRequests, { params })).items
	return {
		...cast,
		link,
		waiting,
		ask: (who, premises = 'The Wool Loft') =>
			t.send(who, askToJoin, { ...link, body: { premises } }),
		stateOf: async who => (await t.call(who, getMyJoinRequest, link)).state,
		answer: (who, answer, requests) =>
			t.send(who, answerJoinRequests, {
				params,
				body: { answer, ids: requests.map(({ id }) => id) }
			}),
		set: (body, who = coordinator) =>
			t.send(who, setJoinLink, { params, body })
	}
}

const landing = ({ params }) => t.app.http.inject(`/join/ask/${params.token}`)

test('a link shows only the name and place, stops while off and dies when replaced', async () => {
	const { link, set, ask, params, coordinator, member } =
		await scene('<b>Mill</b>')
	expect(await t.call(null, previewJoinLink, link)).toEqual({
		name: '<b>Mill</b>',
		type: 'shop',
		town: 'Avonbridge'
	})
	const { body } = await landing(link)
	expect(body).toContain('&lt;b&gt;Mill')
	expect(body).not.toMatch(/<script|<b>|Cora/)
	expect(
		JSON.stringify(await t.db.selectFrom('joinLinks').selectAll().execute())
	).not.toContain(link.params.token)
	expect((await t.send(member, getJoinLink, { params })).status).toBe(403)

	expect((await set({ enabled: false })).body.url).toBeNull()
	expect((await landing(link)).statusCode).toBe(404)
	expect((await ask(await newPerson(t))).status).toBe(404)
	await set({ enabled: true })
	expect((await landing(link)).statusCode).toBe(200)

	const { url } = await t.call(coordinator, replaceJoinLink, { params })
	expect((await landing(link)).statusCode).toBe(404)
	expect((await t.app.http.inject(new URL(url).pathname)).statusCode).toBe(
		200
	)
})

test('asking needs a verified address, counts once and opens nothing until approved', async () => {
	const { ask, waiting, answer, stateOf, params, coordinator, member } =
		await scene()
	expect((await ask(await newPerson(t, { verified: false }))).status).toBe(
		403
	)
	expect((await ask(member)).error.code).toBe('member')
	const [sam, kit] = [await newPerson(t), await newPerson(t)]
	await Promise.all([ask(sam), ask(sam), ask(sam)])
	await ask(kit, 'the wool loft')
	const requests = await waiting()
	expect(requests).toMatchObject([
		{ email: sam.email, newPremises: true, formerMember: false },
		{ email: kit.email }
	])
	expect((await t.send(sam, listPosts, { params })).status).toBe(403)
	const onTile = async who =>
		(await t.call(who, listMySchemes)).items[0].counts.members
	expect([await onTile(coordinator), await onTile(member)]).toEqual([2, 0])
	expect((await answer(member, 'approve', requests)).status).toBe(403)
	expect(
		(await (await scene()).answer(coordinator, 'approve', requests)).status
	).toBe(403)
	const other = await scene()
	expect(
		(await other.answer(other.coordinator, 'approve', requests)).status
	).toBe(409)

	expect((await answer(coordinator, 'approve', requests)).body).toEqual({
		done: 2
	})
	expect(await stateOf(sam)).toBe('member')
	expect((await t.send(sam, listPosts, { params })).status).toBe(200)
	expect(await onTile(coordinator)).toBe(0)
	expect(await t.mailTo(sam.email)).toHaveLength(1)
	const staff = await t.db
		.selectFrom('premisesStaff')
		.innerJoin('premises', 'premises.id', 'premisesId')
		.select('name')
		.where('schemeId', '=', params.schemeId)
		.execute()
	expect(staff).toEqual([
		{ name: 'The Wool Loft' },
		{ name: 'The Wool Loft' }
	])
})

test('a former Authority comes back as a Member, with no more than the approver holds', async () => {
	const { ask, waiting, answer, schemeId, authority } = await scene()
	await t.db
		.updateTable('schemes')
		.set({
			roleDefaults: JSON.stringify({
				authority: [],
				member: ['post_urgent', 'files_upload']
			})
		})
		.where('id', '=', schemeId)
		.execute()
	const manager = await enrol(t, schemeId, await newPerson(t), 'member', [
		'member_manage',
		'files_upload'
	])
	await editMembership(t, schemeId, authority, { status: 'removed' })
	await ask(authority)
	expect(await waiting()).toMatchObject([{ formerMember: true }])
	await answer(manager, 'approve', await waiting())
	expect(
		await t.db
			.selectFrom('memberships')
			.select(['role', 'permissions', 'status'])
			.where('id', '=', authority.membershipId)
			.execute()
	).toEqual([
		{ role: 'member', permissions: ['files_upload'], status: 'active' }
	])
})

test('no request lifts a suspension, whether made before or after it', async () => {
	const { ask, waiting, answer, stateOf, schemeId, coordinator } =
		await scene()
	const sam = await newPerson(t)
	await ask(sam)
	const earlier = await waiting()
	await enrol(t, schemeId, sam)
	await editMembership(t, schemeId, sam, { status: 'suspended' })
	expect((await answer(coordinator, 'approve', earlier)).status).toBe(409)
	expect((await ask(sam)).error.code).toBe('suspended')
	expect(await stateOf(sam)).toBe('suspended')
})

test('of an approval and a refusal at once, one wins', async () => {
	const { ask, waiting, answer, coordinator } = await scene()
	await ask(await newPerson(t))
	const requests = await waiting()
	const replies = await Promise.all(
		['approve', 'decline'].map(one => answer(coordinator, one, requests))
	)
	expect(
		replies.map(reply => reply.status).filter(status => status === 409)
	).toHaveLength(1)
})

test('the public page has the link only while a Coordinator chooses, and it is on', async () => {
	const { set, link, scheme, params, coordinator } = await scene()
	await t.call(coordinator, saveHomepage, {
		params,
		body: { published: true }
	})
	const shown = async () =>
		(await t.app.http.inject(`/s/${scheme.slug}`)).body.includes(
			link.params.token
		)
	const manager = await enrol(t, scheme.id, await newPerson(t), 'member', [
		'member_manage'
	])
	expect((await set({ onHomepage: true }, manager)).status).toBe(403)
	expect(await shown()).toBe(false)
	await set({ onHomepage: true })
	expect(await shown()).toBe(true)
	await set({ enabled: false })
	expect(await shown()).toBe(false)
})

test('the poster is one page, and slips are four to a page for codes that work', async () => {
	const { set, params, coordinator, member } = await scene(
		'Llanfair & Tŷ Gwyn Shopwatch'
	)
	const pagesOf = ({ bytes }) =>
		bytes.toString('latin1').match(/\/Type \/Page\b/g).length
	const poster = await t.send(coordinator, printPoster, { params })
	expect(pagesOf(poster)).toBe(1)
	expect(poster.bytes.includes('Geist-SemiBold')).toBe(true)
	await set({ enabled: false })
	expect((await t.send(coordinator, printPoster, { params })).status).toBe(
		409
	)

	const { items } = await t.call(coordinator, inviteInBulk, {
		params,
		body: {
			items: [1, 2, 3, 4, 5].map(n => ({
				email: `slip${n}@example.com`,
				name: 'Siân O’Neill',
				premises: 'The Long Barn '.repeat(n)
			}))
		}
	})
	const ids = items.map(row => row.invite.id)
	const slips = (who, chosen = ids) =>
		t.send(who, printSlips, { params, body: { ids: chosen } })
	expect(pagesOf(await slips(coordinator))).toBe(2)
	await t.call(coordinator, revokeInvite, {
		params: { ...params, inviteId: ids[0] }
	})
	expect(pagesOf(await slips(coordinator))).toBe(1)
	expect((await slips(coordinator, [ids[0]])).status).toBe(409)
	expect((await slips(member)).status).toBe(403)
	expect((await slips(coordinator, Array(201).fill(ids[1]))).status).toBe(400)
})

test('requests go with their account, or after 90 days, and a declined one is not repeated till then', async () => {
	const { ask, waiting, answer, stateOf, coordinator } = await scene()
	const [declined, erased, ignored] = [
		await newPerson(t),
		await newPerson(t),
		await newPerson(t)
	]
	await ask(declined)
	await answer(coordinator, 'decline', await waiting())
	expect(await stateOf(declined)).toBe('declined')
	expect((await ask(declined)).status).toBe(409)
	await ask(erased)
	await ask(ignored)
	const kept = async () =>
		(
			await t.db
				.selectFrom('joinRequests')
				.select('id')
				.where('userId', 'in', [declined.id, erased.id, ignored.id])
				.execute()
		).length

	await write(t.server, OPERATOR, change =>
		change.emit('userErased', { userId: erased.id, email: erased.email })
	)
	await t.advance({ days: 89 })
	await t.operate('run-jobs', 'daily')
	expect(await kept()).toBe(2)
	await t.advance({ days: 2 })
	await t.operate('run-jobs', 'daily')
	expect(await kept()).toBe(0)
})

test('someone who left while suspended cannot ask to come back', async () => {
	const { schemeId, member, ask, stateOf, waiting } = await scene()
	await editMembership(t, schemeId, member, { status: 'suspended' })
	await editMembership(t, schemeId, member, { status: 'removed' })
	await ask(member)
	expect(await stateOf(member)).toBe('suspended')
	expect(await waiting()).toEqual([])
})

test('someone who is declined is told, with no manager named', async () => {
	const { ask, waiting, answer, coordinator } = await scene()
	const sam = await newPerson(t)
	await ask(sam)
	await answer(coordinator, 'decline', await waiting())
	expect((await t.call(sam, listNotices)).items).toMatchObject([
		{
			text: expect.stringContaining('not approved'),
			ask: null,
			unread: true
		}
	])
	const [letter] = await t.mailTo(sam.email)
	expect(letter.text).toContain('not approved')
	expect(letter.text + letter.html).not.toContain('Cora')
})

test('a request can be withdrawn until it is answered, but not over and over', async () => {
	const { ask, waiting, answer, stateOf, link, coordinator } = await scene()
	const withdraw = async who =>
		t.send(who, withdrawJoinRequest, {
			params: await t.call(who, getMyJoinRequest, link)
		})
	const [sam, kit] = [await newPerson(t), await newPerson(t)]
	for (let round = 0; round < 3; round++) {
		await ask(sam)
		const requests = await waiting()
		expect((await withdraw(sam)).status).toBe(204)
		expect(await stateOf(sam)).toBe('none')
		expect((await answer(coordinator, 'approve', requests)).status).toBe(
			409
		)
	}
	await ask(sam)
	expect((await withdraw(sam)).status).toBe(429)

	await ask(kit)
	await answer(coordinator, 'decline', await waiting())
	expect((await withdraw(kit)).status).toBe(409)
	expect(await stateOf(kit)).toBe('declined')
})

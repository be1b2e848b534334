import { setListing } from '@crime-watch/contract/directory'
import {
	answerHandoverRequest,
	listHandoverRequests
} from '@crime-watch/contract/handovers'
import {
	answerJoinRequests,
	listJoinRequests
} from '@crime-watch/contract/joining'
import { londonDay, shift } from '@crime-watch/contract/london'
import { createPost, listPosts, removePost } from '@crime-watch/contract/posts'
import { createPremises } from '@crime-watch/contract/premises'
import { editScheme } from '@crime-watch/contract/schemes'

import { button, fillIn, heading, reopen, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'
import { expectRedTile } from './support/tiles.ts'

const row = (page, name) =>
	page.getByRole('button', { name: new RegExp(`^${name}`) })
const shown = (page, text) =>
	page.getByText(text, { exact: true }).filter({ visible: true })
const goTo = (page, name) =>
	page.getByRole('link', { name: new RegExp(name) }).click()

async function manage(page, screen) {
	await tile(page, 'Members').click()
	await page.getByRole('tab', { name: /^Manage/ }).click()
	await row(page, screen).click()
}

test('an officer earns a badge, joins three schemes, posts to all, hands over and is locked out', async ({
	cast,
	server,
	phoneOf
}) => {
	test.slow()
	await server.admin(
		'set-force',
		'fenmoor',
		'Fenmoor Police',
		'fenmoor.police.uk'
	)
	const [ann, tom] = [
		await cast.person('Ann Reed'),
		await cast.person('Tom Hale')
	]
	const schemes = [
		await cast.scheme(ann, 'Fen Shops'),
		await cast.scheme(tom, 'Fen Pubs'),
		await cast.scheme(tom, 'Fen Hotels')
	]
	for (const { coordinator, params } of schemes) {
		await coordinator.call(editScheme, {
			params,
			body: { forceArea: 'fenmoor' }
		})
		await coordinator.call(setListing, { params, body: { listed: true } })
	}
	const jo = await cast.person('Jo Marsh', {
		email: 'jo.marsh@fenmoor.police.uk',
		verified: false
	})
	const leah = await cast.person('Leah Ostrow', {
		email: 'leah.ostrow@fenmoor.police.uk'
	})
	const coordinator = await phoneOf(ann)
	const officer = await phoneOf(jo)

	await test.step('badge', async () => {
		await row(officer, 'Organisations').click()
		await expect(
			shown(officer, 'Your address can earn a police badge.')
		).toBeVisible()
		await row(officer, 'Prove your address').click()
		await expect(heading(officer, 'Check your email')).toBeVisible()
		await fillIn(officer, {
			'Six-digit code': (await server.emailTo(jo.email)).code
		})
		await button(officer, 'Verify').click()
		await expect(shown(officer, 'Fenmoor Police')).toBeVisible()
		await row(officer, 'Rank, collar number and team').click()
		await fillIn(officer, {
			Rank: 'PC',
			'Collar number': '4417',
			Team: 'Licensing'
		})
		await button(officer, 'Save').click()
		await expect(shown(officer, 'PC 4417, Licensing')).toBeVisible()
		await checkScreen(officer, 'organisations-badge')
		await button(officer, 'Back').click()
	})

	await test.step('asking for three schemes, and approval', async () => {
		await row(officer, 'Directory').click()
		await button(officer, 'Ask all 3').click()
		await button(officer, 'Ask for access').click()
		await expect(officer.getByText('Awaiting an answer')).toHaveCount(3)
		await manage(coordinator, 'Requests to join')
		await expect(shown(coordinator, 'Fenmoor Police')).toBeVisible()
		await button(coordinator, 'Approve Jo Marsh').click()
		await button(coordinator, 'Approve').click()
		await expect(shown(coordinator, 'Nobody is waiting')).toBeVisible()
		await goTo(coordinator, 'Home')
		for (const { params } of schemes.slice(1)) {
			const { items } = await tom.call(listJoinRequests, { params })
			await tom.call(answerJoinRequests, {
				params,
				body: { ids: items.map(one => one.id), answer: 'approve' }
			})
		}
	})

	await test.step('one post to all three', async () => {
		await goTo(officer, 'Alerts')
		await button(officer, 'Post to several schemes').click()
		await fillIn(officer, {
			Title: 'Forged notes',
			Message: 'Check every twenty.'
		})
		await expect(
			officer.getByRole('checkbox', { name: /^Fen / })
		).toHaveCount(3)
		await button(officer, 'Tick all').click()
		await button(officer, 'Post').click()
		await expect(heading(officer, 'Posted to 3 schemes')).toBeVisible()
		await button(officer, 'Done').click()
		for (const { coordinator: reader, params } of schemes)
			expect(
				(await reader.call(listPosts, { params })).items
			).toMatchObject([
				{
					title: 'Forged notes',
					author: { badge: { label: 'Fenmoor Police' } }
				}
			])
	})

	await test.step('a name that imitates the badge is marked', async () => {
		const mel = await cast.member(schemes[1], 'Mel (Fenmoor Police)')
		const { id: postId } = await mel.call(createPost, {
			params: schemes[1].params,
			body: { title: 'Send us your footage', body: 'By tonight.' }
		})
		const posts = officer.getByRole('button')
		await expect(posts.filter({ hasText: mel.name })).toContainText(
			'Unverified'
		)
		await expect(
			posts.filter({ hasText: 'Forged notes' })
		).not.toContainText('Unverified')
		await mel.call(removePost, { params: { ...schemes[1].params, postId } })
	})

	await test.step('handover', async () => {
		await goTo(officer, 'My schemes')
		await row(officer, 'Handovers').click()
		await button(officer, 'Name a successor or cover').click()
		const [year, month, day] = londonDay(
			shift(new Date(), { days: 2 })
		).split('-')
		await fillIn(officer, {
			'Who takes over': leah.email,
			'Your access ends on': `${day}/${month}/${year}`
		})
		await button(officer, 'Tick all').click()
		await checkScreen(officer, 'handover-form')
		await button(officer, 'Start the handover').click()
		await expect(shown(officer, 'Not yet accepted')).toHaveCount(3)
		await button(officer, 'Name a successor or cover').click()
		await expect(
			officer.getByRole('checkbox', { disabled: true })
		).toHaveCount(3)
		await button(officer, 'Back').click()

		const successor = await phoneOf(leah)
		await row(successor, 'Handovers').click()
		await button(successor, 'Accept from Jo Marsh').click()
		await expect(shown(officer, 'With the Coordinator')).toHaveCount(3)

		await expectRedTile(coordinator, 'Members', 1)
		await manage(coordinator, 'Handovers and claims')
		await expect(
			button(coordinator, 'Approve Leah Ostrow for Fen Shops')
		).toBeVisible()
		await checkScreen(coordinator, 'handover-request')
		await button(coordinator, 'Approve Leah Ostrow for Fen Shops').click()
		await expect(shown(officer, '1 of 3 approved')).toBeVisible()
		await checkScreen(officer, 'handover-progress')
		for (const { id, scheme } of (await tom.call(listHandoverRequests))
			.items)
			await tom.call(answerHandoverRequest, {
				params: { schemeId: scheme.id, requestId: id },
				body: { approve: true }
			})
		await expect(shown(successor, '3 of 3 approved')).toBeVisible()
	})

	await test.step('locked out', async () => {
		await server.advance(2 * 24 * 60 * 60 * 1000)
		await reopen(officer, jo)
		await expect(row(officer, 'Enter a code')).toBeVisible()
		await expect(tile(officer, 'Noticeboard')).toBeHidden()
		await goTo(officer, 'Alerts')
		await expect(heading(officer, 'Alerts')).toBeVisible()
		await expect(officer.getByText('Forged notes')).toHaveCount(0)
		for (const { params } of schemes) {
			await expect(jo.call(listPosts, { params })).rejects.toThrow('403')
			expect((await leah.call(listPosts, { params })).items).toHaveLength(
				1
			)
		}
	})
})

test('a chain claims a premises, sees its coverage and removes a leaver', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const { params } = scheme
	const dana = await cast.person('Dana Whitlock', {
		email: 'dana@kettle.example.com'
	})
	await cast.join(scheme, dana)
	const sam = await cast.member(scheme, 'Sam Ridley')
	await scheme.coordinator.call(createPremises, {
		params,
		body: { name: 'Kettle on the Quay' }
	})
	const [manager, worker, coordinator] = [
		await phoneOf(dana),
		await phoneOf(sam),
		await phoneOf(scheme.coordinator)
	]
	async function openOrganisations(page) {
		await goTo(page, 'Profile')
		await row(page, 'Badge and organisations').click()
	}

	await openOrganisations(manager)
	await row(manager, 'Set up a business').click()
	await fillIn(manager, { 'Business name': 'Copper Kettle' })
	await button(manager, 'Set up').click()
	await expect(shown(manager, 'kettle.example.com')).toBeVisible()
	await goTo(manager, 'Home')
	await tile(manager, 'Members').click()
	await manager.getByRole('tab').last().click()
	await row(manager, 'Premises').click()
	await manager.getByRole('button', { name: /Kettle on the Quay/ }).click()
	await button(manager, 'Claim for Copper Kettle').click()
	await expect(shown(manager, 'Waiting for the Coordinator')).toBeVisible()

	await expectRedTile(coordinator, 'Members', 1)
	await manage(coordinator, 'Handovers and claims')
	await button(
		coordinator,
		'Confirm Kettle on the Quay for Copper Kettle'
	).click()
	const trust = coordinator.getByRole('switch', { name: /Copper Kettle/ })
	await trust.click()
	await expect(trust).toBeChecked()
	await checkScreen(coordinator, 'trusted-organisations')

	await openOrganisations(manager)
	await row(manager, 'Copper Kettle').click()
	await expect(shown(manager, 'You have nobody here')).toBeVisible()
	await manager.getByRole('tab', { name: 'People' }).click()
	await button(manager, 'Invite a colleague').click()
	await fillIn(manager, { 'Their email address': sam.email })
	await button(manager, 'Invite').click()

	await openOrganisations(worker)
	await expect(button(worker, 'Join Copper Kettle')).toBeVisible()
	await checkScreen(worker, 'organisation-invitation')
	await button(worker, 'Join Copper Kettle').click()
	await row(worker, 'Copper Kettle').click()
	await button(worker, 'Hold for work: Mill Shops').click()
	await button(worker, 'Hold it').click()
	await expect(shown(worker, 'Personal')).toBeHidden()
	await checkScreen(worker, 'organisation-you')

	await goTo(coordinator, 'Home')
	await tile(coordinator, 'Members').click()
	await coordinator
		.getByRole('button', { name: /Sam Ridley/ })
		.first()
		.click()
	await shown(coordinator, 'Held for Copper Kettle').scrollIntoViewIfNeeded()
	await checkScreen(coordinator, 'member-organisation')
	await button(coordinator, 'More for Held for Copper Kettle').click()
	await expect(button(coordinator, 'Make it personal')).toBeVisible()

	await manager.getByRole('tab', { name: 'Coverage' }).click()
	await expect(shown(manager, 'Sam Ridley')).toBeVisible()
	await checkScreen(manager, 'coverage')
	await manager.getByRole('tab', { name: 'People' }).click()
	await expect(shown(manager, '1 scheme')).toBeVisible()
	await checkScreen(manager, 'organisation-people')
	await button(manager, 'More for Sam Ridley').click()
	await shown(manager, 'Name a successor or cover').click()
	await fillIn(manager, {
		'Who takes over': dana.email,
		'Their access ends on': ''
	})
	await manager.getByRole('checkbox', { name: /^Mill Shops/ }).click()
	await button(manager, 'Start the handover').click()
	await expect(shown(manager, 'Enter a date.')).toBeVisible()
	await button(manager, 'Back').click()
	await button(manager, 'Discard').click()

	await button(manager, 'More for Sam Ridley').click()
	await shown(manager, 'Remove as a leaver').click()
	await button(manager, 'Remove').click()
	await expect(shown(manager, 'Access has ended in 1 scheme.')).toBeVisible()
	await expect(
		shown(worker, 'You are not in this organisation')
	).toBeVisible()
	await expect(sam.call(listPosts, { params })).rejects.toThrow('403')
})

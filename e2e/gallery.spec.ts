import { createEntry, listGallery } from '@crime-watch/contract/gallery'
import { reportIncident } from '@crime-watch/contract/incidents'
import { londonDay, shift } from '@crime-watch/contract/london'
import { createPremises } from '@crime-watch/contract/premises'

import { silhouette } from '../apps/server/src/cli/driver/drawings.ts'
import { uploadAs } from '../apps/server/src/cli/driver/uploads.ts'
import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'
import { expectGreyTile, expectRedTile } from './support/tiles.ts'

async function enterGallery(page) {
	await tile(page, 'Gallery').click()
	await button(page, 'I understand').click()
}

const card = (page, name) => page.getByRole('button', { name })
const chip = (page, name) => page.getByRole('radio', { name })

test('acceptance 6: a Member’s entry is pending and hidden until a Coordinator approves it', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const { coordinator, params } = scheme
	await coordinator.call(createPremises, {
		params,
		body: { name: 'Quay Stores' }
	})
	const ben = await phoneOf(await cast.member(scheme, 'Ben Cole'))
	const cal = await phoneOf(await cast.member(scheme, 'Cal Voss'))
	const ann = await phoneOf(coordinator)

	await tile(ben, 'Gallery').click()
	await expect(heading(ben, 'Data protection notice')).toBeVisible()
	await checkScreen(ben, 'gallery-notice')
	await button(ben, 'I understand').click()
	await button(ben, 'Add an entry').click()
	await button(ben, 'Add a photo').click()
	await chooseFile(ben, 'Choose a photo', {
		name: 'Photo.jpg',
		mimeType: 'image/jpeg',
		buffer: Buffer.from((await silhouette(1)).bytes)
	})
	await button(ben, 'Name certain venues instead').click()
	await button(ben, 'Add another venue').click()
	await fillIn(ben, {
		Name: 'Dale Orrick',
		'Alias (optional)': 'Dodger',
		Reason: 'Threatened staff.',
		'Venue 1': 'Wrong place',
		'Venue 2': 'Quay Stores',
		'Last day (optional)': '01/01/2020'
	})
	await button(ben, 'Remove venue 1').click()
	await chip(ben, 'Person of interest').click()
	await chip(ben, /^Ban /).click()
	await button(ben, 'Send for approval').click()
	await expect(ben.getByText('cannot be before the first day')).toBeVisible()
	await expect(field(ben, 'Reason')).toHaveValue('Threatened staff.')
	await checkScreen(ben, 'gallery-form')
	await fillIn(ben, { 'Last day (optional)': '31/12/2099' })
	await button(ben, 'Send for approval').click()
	await expect(ben.getByText('Waiting for approval')).toBeVisible()
	await expect(button(ben, 'Approve entry')).toBeHidden()

	await enterGallery(cal)
	await chip(cal, 'Pending').click()
	await expect(cal.getByText('Nothing is waiting')).toBeVisible()
	await chip(cal, 'Active').click()
	await expect(cal.getByText('No active entries')).toBeVisible()

	await expectRedTile(ann, 'Gallery', 1)
	await enterGallery(ann)
	await chip(ann, 'Pending').click()
	await card(ann, 'Dale Orrick').click()
	await expect(button(ann, 'Approve entry')).toBeVisible()
	await expect(button(ann, 'Decline entry')).toHaveText('Decline')
	await checkScreen(ann, 'gallery-pending')
	await button(ann, 'Approve entry').click()
	await button(ann, 'Approve').click()

	await expect(card(cal, 'Dale Orrick')).toContainText('Banned')
	await expect(button(ben, 'Edit entry')).toBeHidden()
	expect(
		(await coordinator.call(listGallery, { params })).items
	).toMatchObject([
		{ status: 'active', venues: ['Quay Stores'], banEnd: '2099-12-31' }
	])

	await button(ann, 'Edit entry').click()
	await chip(ann, 'Person of interest').click()
	await button(ann, 'Save entry').click()
	await expect(card(cal, 'Dale Orrick')).toContainText('Person of interest')

	await button(ann, 'Remove entry').click()
	await button(ann, 'Remove').click()
	await expect(cal.getByText('No active entries')).toBeVisible()
	await expect(ben.getByText('is no longer there')).toBeVisible()
	await expect(ann.getByText('Nothing is waiting')).toBeVisible()
	await button(ann, 'Back').click()
	await expectGreyTile(ann, 'Gallery')
})

test('acceptance 7: a ban that has ended is under Expired, and the grid asks for no links', async ({
	cast,
	phoneOf,
	server
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const { coordinator, params } = scheme
	const yesterday = londonDay(shift(londonDay(new Date()), { days: -1 }))
	const entries = []
	for (const [number, fields] of [
		{ name: 'Corin Vasey', banEnd: yesterday },
		{ name: 'Man in a hood', kind: 'interest', banEnd: '2099-01-01' },
		{ name: 'Lorna Pethick', venues: ['Quay Stores'] },
		{ name: 'Dale Orrick', alias: 'Dodger', venues: ['The Ship'] }
	].entries()) {
		const photo = await uploadAs(
			coordinator,
			scheme.id,
			await silhouette(number)
		)
		const body = { reason: 'Theft.', banStart: '2020-01-01', ...fields }
		entries.push(
			await coordinator.call(createEntry, {
				params,
				body: { ...body, photoIds: [photo.id] }
			})
		)
	}
	await coordinator.call(reportIncident, {
		params,
		body: {
			occurredAt: '2020-01-01T12:00:00Z',
			venue: 'Quay Stores',
			category: 'theft',
			description: 'Two bottles taken.',
			galleryEntryId: entries[2].id
		}
	})
	await server.admin('run-jobs', 'daily')

	const page = await phoneOf(await cast.member(scheme, 'Ben Cole'))
	const asked: string[] = []
	page.on('request', request => asked.push(request.url()))
	await enterGallery(page)
	await expect(card(page, 'Dale Orrick').locator('img')).toBeVisible()
	await expect(card(page, 'Corin Vasey')).toBeHidden()
	await checkScreen(page, 'gallery')
	expect(asked.filter(url => url.includes('/link'))).toEqual([])

	await chip(page, 'Expired').click()
	await expect(card(page, 'Corin Vasey')).toContainText('Expired')
	await chip(page, 'Active').click()
	await button(page, 'Banned from: Any venue').click()
	await chip(page, 'Quay Stores').click()
	await expect(card(page, 'Dale Orrick')).toBeHidden()
	await card(page, 'Lorna Pethick').click()
	await expect(card(page, 'Theft at Quay Stores')).toBeVisible()
	await checkScreen(page, 'gallery-entry')

	await button(page, 'View photo 1 of Lorna Pethick').click()
	await expect(page.getByRole('dialog').getByRole('button')).toHaveCount(1)
	await button(page, 'Close').click()
	await button(page, 'Back').click()
	await button(page, 'Back').click()
	await tile(page, 'Gallery').click()
	await expect(heading(page, 'Data protection notice')).toBeVisible()
})

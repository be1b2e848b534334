import { createEntry } from '@crime-watch/contract/gallery'
import { listIncidents } from '@crime-watch/contract/incidents'
import { createPremises } from '@crime-watch/contract/premises'

import { crackedWindow } from '../apps/server/src/cli/driver/drawings.ts'
import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'

test('an incident reported offline is sent on reconnecting, and a Coordinator takes it up', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Mill Shops'
	)
	const { coordinator, params } = scheme
	const premises = await coordinator.call(createPremises, {
		params,
		body: { name: 'Quay Stores' }
	})
	const entry = await coordinator.call(createEntry, {
		params,
		body: { name: 'Dale Orrick', reason: 'Theft.', banStart: '2020-01-01' }
	})
	const ben = await phoneOf(await cast.member(scheme, 'Ben Cole'))
	const row = page =>
		page.getByRole('button', { name: 'Damage at Quay Stores' })

	await tile(ben, 'Incidents').click()
	await expect(ben.getByText('No incidents yet, report one.')).toBeVisible()
	await button(ben, 'Report an incident').click()
	await expect(ben.getByText('In an emergency, call 999')).toBeVisible()
	await expect(ben.getByText('not a report to the police')).toBeVisible()
	await fillIn(ben, { Venue: 'qua' })
	await ben.getByRole('button', { name: 'Quay Stores' }).click()
	await button(ben, 'Link a gallery entry').click()
	await button(ben, 'I understand').click()
	await expect(ben.getByText('Dale Orrick')).toBeVisible()
	await checkScreen(ben, 'incident-link')
	await ben.getByText('Dale Orrick').click()

	await ben.context().setOffline(true)
	await button(ben, 'Category: Choose').click()
	await ben.getByRole('radio', { name: 'Damage' }).click()
	await button(ben, 'Add a photo').click()
	await chooseFile(ben, 'Choose a photo', {
		name: 'Photo.jpg',
		mimeType: 'image/jpeg',
		buffer: Buffer.from((await crackedWindow()).bytes)
	})
	await fillIn(ben, {
		'When, date': '01/01/2099',
		'What happened': 'The side window was cracked with a chair.'
	})
	await button(ben, 'Send report').click()
	await expect(ben.getByText('That is in the future')).toBeVisible()
	await expect(field(ben, 'Venue')).toHaveValue('Quay Stores')
	await checkScreen(ben, 'incident-form')
	await fillIn(ben, { 'When, date': '01/07/2025', 'When, time': '14:30' })
	await button(ben, 'Send report').click()
	await expect(ben.getByText('Pending', { exact: true })).toBeVisible()
	await checkScreen(ben, 'incident-pending')

	await ben.context().setOffline(false)
	await expect(row(ben)).toContainText('Open')
	expect(
		(await coordinator.call(listIncidents, { params })).items
	).toMatchObject([
		{
			occurredAt: '2025-07-01T13:30:00.000Z',
			premisesId: premises.id,
			galleryEntryId: entry.id,
			photos: [{ mime: 'image/jpeg' }]
		}
	])

	const ann = await phoneOf(coordinator)
	await tile(ann, 'Incidents').click()
	await row(ann).click()
	await button(ann, 'Change status or reference').click()
	await ann
		.getByRole('dialog')
		.getByRole('radio', { name: 'Reviewing' })
		.click()
	await fillIn(ann, { 'Police reference (optional)': 'WX/4021' })
	await checkScreen(ann, 'incident-update')
	await button(ann, 'Save').click()
	await expect(ann.getByText('WX/4021', { exact: true })).toBeVisible()
	await checkScreen(ann, 'incident')

	await expect(row(ben)).toContainText('Reviewing')
	await checkScreen(ben, 'incidents')
	await ben.getByRole('radio', { name: 'Closed' }).click()
	await expect(ben.getByText('No incidents have been closed.')).toBeVisible()
	await ben.getByRole('radio', { name: 'Reviewing' }).click()
	await row(ben).click()
	await ben.getByText('Linked gallery entry').click()
	await expect(button(ben, 'Change status or reference')).toBeHidden()
	await button(ben, 'I understand').click()
	await expect(heading(ben, 'Dale Orrick')).toBeVisible()
})

import { readFile } from 'node:fs/promises'

import { londonDay, londonInstant, shift } from '@crime-watch/contract/london'
import { createMeeting } from '@crime-watch/contract/meetings'

import { button, field, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'
import { expectGreyTile, expectRedTile } from './support/tiles.ts'

test.use({ timezoneId: 'America/New_York' })

test('a meeting is scheduled, answered, put in a calendar, moved and cancelled', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(
		await cast.person('Ann Reed'),
		'Quay Pubwatch'
	)
	const later = shift(new Date(), { days: 30 })
	await scheme.coordinator.call(createMeeting, {
		params: scheme.params,
		body: {
			title: 'Annual general meeting',
			place: 'The Corn Hall',
			startAt: later,
			endAt: shift(later, { hours: 2 })
		}
	})
	const ben = await phoneOf(await cast.member(scheme, 'Ben Cole'))
	await expectGreyTile(ben, 'Meetings')
	const day = londonDay(shift(new Date(), { days: 3 }))
	const typedDay = day.split('-').reverse().join('/')

	const ann = await phoneOf(scheme.coordinator)
	const reminder = (name: string) => ann.getByRole('checkbox', { name })
	await tile(ann, 'Meetings').click()
	await button(ann, 'Schedule a meeting').click()
	await fillIn(ann, { Title: 'Derby day briefing', 'Starts, date': typedDay })
	await field(ann, 'Starts, time').pressSequentially('10:00')
	await expect(field(ann, 'Ends, date')).toHaveValue(typedDay)
	await expect(field(ann, 'Ends, time')).toHaveValue('11:00')
	await fillIn(ann, {
		'Ends, time': '09:00',
		Place: 'The Anchor, back room',
		'Agenda (optional)': '1. Door staff\n2. Plastic glasses'
	})
	await reminder('1 week before').click()
	await reminder('15 minutes before').click()
	await button(ann, 'Schedule').click()
	await expect(
		ann.getByText('The end must be after the start.')
	).toBeVisible()
	await expect(
		ann.getByText('Choose no more than 3 reminders.')
	).toBeVisible()
	await checkScreen(ann, 'meeting-form')
	await reminder('1 week before').click()
	await fillIn(ann, { 'Ends, time': '11:30' })
	await button(ann, 'Schedule').click()
	await expect(heading(ann, 'Derby day briefing')).toBeVisible()
	await expect(
		ann.getByText('1 day before, 1 hour before, 15 minutes before')
	).toBeVisible()

	await expectRedTile(ben, 'Meetings', 1)
	await tile(ben, 'Meetings').click()
	await expect(ben.getByText('Reply needed')).toBeVisible()
	await expect(button(ben, 'Schedule a meeting')).toBeHidden()
	await checkScreen(ben, 'meetings')
	await ben.getByRole('button', { name: /Derby day briefing/ }).click()
	await button(ben, 'Yes').click()
	await expect(button(ben, 'Yes, your answer')).toBeVisible()
	await expect(ann.getByText('Ben Cole')).toBeVisible()
	await checkScreen(ben, 'meeting')

	const download = ben.waitForEvent('download')
	await button(ben, 'Add to calendar').click()
	expect((await download).suggestedFilename()).toBe('Derby day briefing.ics')
	expect(await readFile(await (await download).path(), 'utf8')).toContain(
		`DTSTART:${londonInstant(day, '10:00').replace(/[-:]|\.000/g, '')}\r\n`
	)

	await button(ann, 'More for Derby day briefing').click()
	await button(ann, 'Edit').click()
	await fillIn(ann, { 'Starts, date': '01/02/2020' })
	await button(ann, 'Save changes').click()
	await expect(ann.getByText('That time has passed.')).toBeVisible()
	await fillIn(ann, { 'Starts, date': typedDay, 'Starts, time': '14:00' })
	await button(ann, 'Save changes').click()
	await expect(ben.getByText(/, 14:00 to 15:30$/)).toBeVisible()

	await button(ann, 'More for Derby day briefing').click()
	await button(ann, 'Cancel this meeting').click()
	await button(ann, 'Cancel meeting').click()
	await expect(
		ben.getByText('This meeting has been cancelled.')
	).toBeVisible()
	await expect(button(ben, 'Maybe')).toBeHidden()
})

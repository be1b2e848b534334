import { shift } from '@crime-watch/contract/london'
import { createMeeting } from '@crime-watch/contract/meetings'

import { appModule, openSession, until } from '../jest/app'
import { calendar } from '../jest/fakes/calendar'
import { pickers } from '../jest/fakes/pickers'
import { openAppAs, smallScheme } from '../jest/journeys'

test('a meeting goes to the phone’s calendar, and an answer to it into a shared report', async () => {
	const { coordinator, member, params } = await smallScheme()
	const startAt = shift(new Date(), { days: 2 })
	const endAt = shift(startAt, { hours: 1 })
	await coordinator.call(createMeeting, {
		params,
		body: {
			title: 'Radio night',
			place: 'The Corn Hall',
			agenda: 'Radios',
			startAt,
			endAt
		}
	})
	const app = await openAppAs(member)
	await app.fireEvent.press(await app.findByTestId('tile-Meetings'))
	await app.press(/Radio night/)
	await app.press('Add to calendar')
	await until(() =>
		expect(calendar.offered).toEqual([
			{
				title: 'Radio night',
				location: 'The Corn Hall',
				notes: 'Radios',
				startDate: startAt,
				endDate: endAt,
				timeZone: 'Europe/London'
			}
		])
	)
	expect(calendar.granted).toBe(false)
	await app.press('Yes')
	await app.findByLabelText('Yes, your answer')

	await app.fireEvent.press(await app.findByRole('link', { name: /^Home/ }))
	await app.fireEvent.press(await app.findByTestId('tile-Reports'))
	await app.press('Export as CSV')
	await app.press('Share')
	await until(() => expect(pickers.shared).toHaveLength(1))
	const [{ name, mimeType, bytes }] = pickers.shared
	expect([name, mimeType]).toEqual([
		expect.stringMatching(/-activity\.csv$/),
		'text/csv'
	])
	// Excel needs the mark at the start to read the file as UTF-8.
	expect(Buffer.from(bytes).toString()).toMatch(
		/^\uFEFFDate,.*Ben Okoro said whether they are going to a meeting/s
	)
})

test('iOS 16 asks for the calendar first, and a refusal says what to do', async () => {
	await openSession()
	jest.replaceProperty(require('react-native').Platform, 'OS', 'ios')
	jest.spyOn(
		require('react-native').Platform,
		'Version',
		'get'
	).mockReturnValue('16.7')
	const add = () =>
		appModule('services/calendar/calendar.service').addToCalendar({
			title: 'Radio night',
			startAt: '2027-03-28T09:00:00.000Z',
			endAt: '2027-03-28T10:00:00.000Z'
		})

	Object.assign(calendar, { needsPermission: true, allows: false })
	await expect(add()).rejects.toThrow(/in Settings/)
	calendar.allows = true
	await add()
	expect(calendar.offered).toMatchObject([{ title: 'Radio night' }])
})

import { format } from 'date-fns/format'
import { expect, test, vi } from 'vitest'

import { hasHappened } from './incidents.ts'
import { inLondon, londonDay, londonInstant, sayDayAndTime } from './london.ts'

const zoneData = new Intl.DateTimeFormat('sv-SE', {
	timeZone: 'Europe/London',
	dateStyle: 'short',
	timeStyle: 'short'
})

test('agrees with the time zone database around every change of the clocks', () => {
	for (let year = 1996; year <= 2050; year++)
		for (const month of [2, 9])
			for (let date = 24; date <= 32; date++)
				for (const minutes of [-30, 59, 60, 150]) {
					const moment = new Date(
						Date.UTC(year, month, date, 0, minutes)
					)
					const shown = zoneData.format(moment)
					const [day, time] = shown.split(' ')
					expect(format(inLondon(moment), 'yyyy-MM-dd HH:mm')).toBe(
						shown
					)
					expect(londonDay(moment)).toBe(day)
					expect(
						zoneData.format(new Date(londonInstant(day, time)))
					).toBe(shown)
				}
})

test('a time that the clocks skip is taken as GMT', () => {
	expect(londonInstant('2027-03-28', '01:30')).toBe(
		'2027-03-28T01:30:00.000Z'
	)
})

test('an incident ten minutes ago has happened, on the night that the clocks go back', () => {
	const typed = londonInstant('2027-10-31', '01:30')
	expect(typed).toBe('2027-10-31T00:30:00.000Z')
	expect(hasHappened(typed, '2027-10-31T01:40:00+01:00')).toBe(true)
})

test('needs no Intl, which a phone has only in part', () => {
	vi.stubGlobal('Intl', undefined)
	const said = sayDayAndTime('2027-06-30T23:30:00.000Z')
	vi.unstubAllGlobals()
	expect(said).toBe('1 July 2027 at 00:30')
})

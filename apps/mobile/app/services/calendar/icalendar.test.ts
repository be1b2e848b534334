import { toICalendar } from './icalendar'

const entry = {
	id: 'one',
	version: 2,
	title: 'Radios; lighting, and a \\',
	place: 'Tŷ Mawr\r\nEND:VEVENT',
	agenda: 'Caffè 📻 '.repeat(40),
	startAt: '2027-03-28T09:00:00.000Z',
	endAt: '2027-03-28T10:30:00.000Z'
}
const file = toICalendar(entry, new Date('2027-03-01T12:00:00Z'))

test('times are in UTC, and what was typed stays text', () => {
	const lines = file.replace(/\r\n /g, '').split('\r\n')
	expect(lines).toEqual(
		expect.arrayContaining([
			'DTSTART:20270328T090000Z',
			'DTEND:20270328T103000Z',
			'SUMMARY:Radios\\; lighting\\, and a \\\\',
			'LOCATION:Tŷ Mawr\\nEND:VEVENT',
			`DESCRIPTION:${entry.agenda}`
		])
	)
	expect(lines.filter(line => line === 'END:VEVENT')).toHaveLength(1)
})

test('no line is over 75 bytes or splits a character', () => {
	for (const line of file.split('\r\n')) {
		expect(Buffer.byteLength(line)).toBeLessThanOrEqual(75)
		expect(Buffer.from(line).toString()).toBe(line)
	}
})

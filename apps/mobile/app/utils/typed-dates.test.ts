import { readDay, readMoment, readTime, writeMoment } from './typed-dates'

test.each([
	['3/4/2027', '2027-04-03'],
	[' 28.03.27 ', '2027-03-28'],
	['28032027', '2027-03-28'],
	['29/02/2028', '2028-02-29'],
	['29/02/2027', null],
	['03/28/2027', null],
	['28/03/202', null],
	['', null]
])('the typed day "%s" is %s', (text, day) => {
	expect(readDay(text)).toBe(day)
})

test.each([
	['19:30', '19:30'],
	['930', '09:30'],
	['7.30 PM', '19:30'],
	['12am', '00:00'],
	['12pm', '12:00'],
	['24:00', null],
	['13pm', null],
	['19:60', null]
])('the typed time "%s" is %s', (text, time) => {
	expect(readTime(text)).toBe(time)
})

test.each([
	['01/01/2027', '2027-01-01T00:30:00.000Z'],
	['01/07/2027', '2027-06-30T23:30:00.000Z']
])('half past midnight on %s is by London’s clocks', (day, instant) => {
	expect(readMoment({ day, time: '00:30' })).toBe(instant)
	expect(writeMoment(instant)).toEqual({ day, time: '00:30' })
})

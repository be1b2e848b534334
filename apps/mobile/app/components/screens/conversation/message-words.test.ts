import { sayCaption } from './message-words'

const at = (time: string) => `2027-01-09T${time}.000Z`
const by = (senderId: string, time: string) => ({
	senderId,
	createdAt: at(time)
})
const first = by('ann', '10:00:00')

test('a burst shares its last caption, unless the sender, the time or the readers differ', () => {
	const soon = by('ann', '10:00:20')
	const readTo = (time: string) => [
		{ person: { id: 'ben' }, seesAfter: at('09:00:00'), readUpTo: at(time) }
	]
	expect(sayCaption(first, soon, null)).toBeNull()
	expect(sayCaption(first, soon, readTo('10:00:20'))).toBeNull()
	expect(sayCaption(first, soon, readTo('10:00:00'))).toBe('10:00 · Read')
	expect(sayCaption(soon, undefined, readTo('10:00:00'))).toBe('10:00 · Sent')
	expect(sayCaption(first, by('ben', '10:00:20'), null)).toBe('10:00')
	expect(sayCaption(first, by('ann', '10:05:00'), null)).toBe('10:00')
})

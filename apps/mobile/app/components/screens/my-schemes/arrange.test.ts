import { waitingElsewhere } from '@/utils/waiting'

import { arrange } from './arrange'

const mine = (name, { town = 'Eastmere', posts = 0, ...rest } = {}) => ({
	scheme: { id: name, name, town },
	counts: { noticeboard: posts },
	urgent: 0,
	favourite: false,
	muted: false,
	barrier: null,
	forceName: null,
	...rest
})

const schemes = [
	mine('Abbey', { barrier: 'suspended' }),
	mine('Bridge', { muted: true, posts: 9, town: 'EASTMERE' }),
	mine('Castle', { forceName: 'Wexshire' }),
	mine('Dock', { barrier: 'agreement', town: 'Aldren' }),
	mine('Elm', { posts: 4, forceName: 'Wexshire' }),
	mine('Ferry', { favourite: true }),
	mine('Green', { muted: true, posts: 3, urgent: 1 })
]

const shown = grouping =>
	arrange(schemes, grouping).map(
		row => `${row.section}: ${row.mine.scheme.name}`
	)

test('the most pressing come first, and only an urgent post lifts a muted scheme', () => {
	expect(shown('pressing')).toEqual([
		'Urgent: Green',
		'Favourites: Ferry',
		'Waiting for you: Elm',
		'Waiting for you: Dock',
		'Up to date: Castle',
		'Muted: Bridge',
		'Out of reach: Abbey'
	])
})

test('a town is one group however it is spelt, and no force area comes last', () => {
	expect(shown('town').slice(0, 3)).toEqual([
		'Aldren: Dock',
		'Eastmere: Green',
		'Eastmere: Elm'
	])
	expect(shown('town')).toContain('Eastmere: Bridge')
	expect(shown('force').slice(0, 3)).toEqual([
		'Wexshire: Elm',
		'Wexshire: Castle',
		'No force area: Green'
	])
})

test('what waits elsewhere leaves out this scheme and what is muted', () => {
	expect(waitingElsewhere(schemes, schemes[4])).toBe(2)
	expect(waitingElsewhere(schemes, schemes[0])).toBe(6)
})

test('a post that waits in several schemes is not counted several times', () => {
	const shared = ['Abbey', 'Bridge', 'Castle'].map(name =>
		mine(name, { posts: 1 })
	)
	const elm = mine('Elm', { posts: 4 })
	const alerts = { unread: 5, calling: 5, onlyFrom: { Elm: 4 } }
	expect(waitingElsewhere([...shared, elm], null, alerts)).toBe(5)
	expect(waitingElsewhere([...shared, elm], elm, alerts)).toBe(1)
	expect(waitingElsewhere([...shared, elm, schemes[3]], elm, alerts)).toBe(2)
})

import { expect, test } from 'vitest'

import { displayName, isUnverified } from './people.ts'

test.each([
	'Mel ✓',
	'Mel 🛡',
	'Mel √',
	'Mel ⩗',
	'Mel v\u20dd',
	'Mel ℹ\ufe0f',
	'Mel \u202eeciloP'
])('the name %s could draw a badge, and is refused', name => {
	expect(displayName.safeParse(name).success).toBe(false)
})

test.each([
	'Mel Brook (Wexshire Police)',
	'Mel, WexshireP0LICE',
	'Mel · Wexshire PoIice',
	'Wexshire Po\u200blice',
	'Wexshire P\u043elice',
	'Wexshire 𝐏𝐨𝐥𝐢𝐜𝐞',
	'Mel [wexcombe.gov.uk]',
	'Wexcombe District Council',
	'Heddlu Aberwex'
])('the name %s is unverified without a police or council badge', name => {
	const withBadge = kind =>
		isUnverified({
			displayName: name,
			badge: kind && { kind, label: 'Wexshire' }
		})
	expect([null, 'business', 'police', 'council'].map(withBadge)).toEqual([
		true,
		true,
		false,
		false
	])
})

test.each([
	'Siân O’Neill-Ŵyn',
	'Nguyễn Thị Hoa',
	'Ольга Petrova',
	'Gio Policelli',
	'Ravi Govind',
	'প্রিয়া',
	'Sam + Jo (Bar & Grill)'
])('%s is an ordinary name', name => {
	expect(displayName.parse(name)).toBe(name)
	expect(isUnverified({ displayName: name, badge: null })).toBe(false)
})

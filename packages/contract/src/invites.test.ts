import { expect, test } from 'vitest'

import { likelyMeant } from './email-slips.ts'
import { readCode } from './invite-replies.ts'

test.each([
	['gmial.com', 'gmail.com'],
	['gmail.co', 'gmail.com'],
	['gmail.co.uk', 'gmail.com'],
	['gnail.con', 'gmail.com'],
	['hotmal.co.uk', 'hotmail.co.uk'],
	['btinternett.com', 'btinternet.com'],
	['example.couk', 'example.co.uk']
])('%s is queried as a slip for %s', (typed, meant) => {
	expect(likelyMeant(`sam@${typed}`)).toBe(`sam@${meant}`)
})

test.each([
	'gmail.com',
	'mail.com',
	'ymail.com',
	'hive.co.uk',
	'hotmail.fr',
	'example.com'
])('%s is not queried', domain => {
	expect(likelyMeant(`sam@${domain}`)).toBeNull()
})

test.each([
	['ab1d-ef0h', { code: 'AB1DEF0H' }],
	[' abld efoh ', { code: 'AB1DEF0H' }],
	['Join us with the code AB1D-EF0H by Friday', { code: 'AB1DEF0H' }],
	['See https://watch.example.com/join/AB1DEF0H.', { code: 'AB1DEF0H' }],
	[
		'https://watch.example.com/app/join/AB1DEF0H?proof=a-b_c',
		{ code: 'AB1DEF0H', proof: 'a-b_c' }
	],
	['AB1DEF0', null],
	['https://', null]
])('the code in “%s” is read', (text, held) => {
	expect(readCode(text)).toEqual(held)
})

import { pinSchema } from './pin.schema'

test('of all five-digit PINs, only repeats and straight runs are refused', () => {
	const refused = []
	for (let number = 0; number < 100_000; number++) {
		const pin = String(number).padStart(5, '0')
		if (!pinSchema.safeParse(pin).success) refused.push(pin)
	}
	expect(refused.join(' ')).toBe(
		'00000 01234 09876 11111 12345 22222 23456 33333 34567 43210 44444 45678 ' +
			'54321 55555 56789 65432 66666 67890 76543 77777 87654 88888 98765 99999'
	)
})

test.each(['', '2468', '246801', '2468a', ' 2468', '24680\n', '٢٤٦٨٠'])(
	'%j is not a PIN',
	text => {
		expect(pinSchema.safeParse(text).success).toBe(false)
	}
)

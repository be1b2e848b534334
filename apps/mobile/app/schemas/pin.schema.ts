import { z } from 'zod'

export const PIN_LENGTH = 5
export const PIN_TRIES = 5

const RUNS = ['01234567890', '09876543210']

export const pinSchema = z
	.string()
	.regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), {
		abort: true,
		error: `A PIN has exactly ${PIN_LENGTH} digits.`
	})
	.refine(
		pin => new Set(pin).size > 1,
		'Choose a PIN whose digits are not all the same.'
	)
	.refine(
		pin => !RUNS.some(run => run.includes(pin)),
		'Choose a PIN that is not a straight run, such as 12345.'
	)

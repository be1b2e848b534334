import { z } from 'zod'

const KIND_WORDS: Record<string, string> = {
	string: 'text',
	number: 'a number',
	int: 'a whole number',
	boolean: 'true or false',
	array: 'a list',
	object: 'a set of named fields'
}

function plainMessage(issue: z.core.$ZodRawIssue): string {
	switch (issue.code) {
		case 'invalid_type':
			return issue.input === undefined
				? 'Fill this in.'
				: `This must be ${KIND_WORDS[issue.expected] ?? issue.expected}.`
		case 'too_small':
			if (issue.origin === 'string')
				return issue.minimum === 1
					? 'Fill this in.'
					: `Use at least ${issue.minimum} characters.`
			return issue.origin === 'array'
				? `Give at least ${issue.minimum}.`
				: `Use ${issue.minimum} or more.`
		case 'too_big':
			if (issue.origin === 'string')
				return `Use ${issue.maximum} characters or fewer.`
			return issue.origin === 'array'
				? `Give no more than ${issue.maximum}.`
				: `Use ${issue.maximum} or less.`
		case 'invalid_value':
			return `Choose one of: ${issue.values.join(', ')}.`
		default:
			return 'This is not in the right form.'
	}
}

// The app and the server show zod's messages to people as they are.
z.config({ customError: plainMessage })

export const id = z.string().min(1).max(64)

/** Made by the app, so that resending a queued item makes nothing new. */
export const clientId = id

/** Text of several lines. */
export function prose(most: number): z.ZodString {
	return z.string().trim().max(most)
}

/** Text of one line: any run of line breaks, tabs or spaces becomes a space. */
export function line(most: number): z.ZodString {
	return z
		.string()
		.overwrite(text => text.replace(/\s+/g, ' ').trim())
		.max(most)
}

/** Zod's own pattern refuses the ampersand in fox&hounds@example.com. */
const EMAIL =
	/^[\w'+&-]+(\.[\w'+&-]+)*@([A-Za-z\d][A-Za-z\d-]*\.)+[A-Za-z]{2,}$/

export const email = z
	.string()
	.trim()
	.toLowerCase()
	.max(254)
	.regex(EMAIL, 'Enter an email address, such as sam@example.com.')

/** An instant in a reply: always UTC, to the millisecond. */
export const instant = z.string().meta({ format: 'date-time' })

/** An instant in a request, in any zone, given back as UTC. */
export const instantInput = z.iso
	.datetime({ offset: true, abort: true, error: 'Enter a date and time.' })
	.regex(/^(19|2\d)/, { abort: true, error: 'Check the year.' })
	.overwrite(text => new Date(text).toISOString())

/** A day in London, as 2027-03-28. */
export const day = z.iso
	.date({ abort: true, error: 'Enter a date.' })
	.regex(/^(19|2\d)/, 'Check the year.')

/** For an object that holds a first and a last day. */
export const daysInOrder = z.refine<{
	from?: string | null
	to?: string | null
}>(({ from, to }) => !from || !to || from <= to, {
	path: ['to'],
	error: 'The last day cannot be before the first.'
})

/** A counter that a caller sends back so that an edit cannot overwrite another. */
export const version = z.int32().min(0)

/** A switch in a query string. */
export const flag = z.stringbool()

export const search = line(100)

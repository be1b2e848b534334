import { format } from 'date-fns/format'

import { inLondon, londonDay } from '@crime-watch/contract/london'

export { counted } from '@crime-watch/contract/counted'

const DAY_MS = 86_400_000

/** As short as a list needs: "14:05", "Yesterday", "3 Mar" or "3 Mar 2025". */
export function sayWhen(moment: string, now: Date = new Date()): string {
	const then = inLondon(moment)
	const daysAgo =
		(Date.parse(londonDay(now)) - Date.parse(londonDay(moment))) / DAY_MS
	if (daysAgo === 0) return format(then, 'HH:mm')
	if (daysAgo === 1) return 'Yesterday'
	const thisYear = then.getFullYear() === inLondon(now).getFullYear()
	return format(then, thisYear ? 'd MMM' : 'd MMM yyyy')
}

export function initialsOf(name: string): string {
	const letters = name
		.split(/\s+/)
		.flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? [])
	return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase()
}

/** What to tell a person about something that was thrown. */
export function sayError(error: unknown): string {
	return error instanceof Error
		? error.message
		: 'That did not work. Try again.'
}

const folded = (text: string): string =>
	text
		.normalize('NFKD')
		.replace(/[\u0300-\u036f'’]/g, '')
		.toLowerCase()

/** Whether each word searched for is in one of the texts, whatever its case or accents. */
export function matches(
	search: string,
	...texts: (string | null | undefined)[]
): boolean {
	const within = folded(texts.join(' '))
	return folded(search)
		.split(/\s+/)
		.every(word => within.includes(word))
}

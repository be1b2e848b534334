import { fold } from '@crime-watch/contract/fold'

/** What each kind of match adds to a name's score. The lowest score is the best. */
const COST = {
	same: 0,
	begins: 1,
	within: 2,
	slip: 20,
	sounds: 25,
	slips: 30,
	shortened: 40,
	absent: 60
}

const WORD = /[\p{L}\p{N}]+/gu

const SPELLINGS: [RegExp, string][] = [
	[/^mc/, 'mac'],
	[/^[kw](?=[nr])/, ''],
	[/ph|v/g, 'f'],
	[/c(?=[eiy])|z/g, 's'],
	[/[cq]/g, 'k'],
	[/g(?=[eiy])/g, 'j'],
	[/(?<=..)e$|(?<=[aeiou])(gh|w)|(?<=.)h/g, ''],
	[/[aeiouy]+/g, 'a'],
	[/(.)\1+/g, '$1']
]

/** First letters that can make one sound. Any other word is not worth sounding out. */
const OPENINGS = ['ckq', 'csz', 'fpv', 'gj', 'aeiouy', 'kn', 'rw']

/** Which letters a word has, as bits. Letters that share a bit only rule out fewer words. */
function lettersOf(word: string): number {
	let letters = 0
	for (let at = 0; at < word.length; at++) letters |= 1 << word.charCodeAt(at)
	return letters
}

function countOf(letters: number): number {
	let count = 0
	for (let left = letters; left; left &= left - 1) count++
	return count
}

/** No rule in `SPELLINGS` adds one of these to a word, or leaves it without. */
const ALWAYS_SOUNDED = lettersOf('bdlmnrtx')

function soundOf(word: string): string {
	return SPELLINGS.reduce(
		(sound, [from, to]) => sound.replace(from, to),
		word
	)
}

/** Whether so many letters added, dropped, changed or swapped turn one word into the other. */
function withinSlips(
	a: string,
	b: string,
	slips: number,
	i = 0,
	j = 0
): boolean {
	if (Math.abs(a.length - i - (b.length - j)) > slips) return false
	while (i < a.length && a[i] === b[j]) {
		i++
		j++
	}
	if (i >= a.length || j >= b.length)
		return Math.max(a.length - i, b.length - j) <= slips
	if (slips === 0) return false
	const swapped = a[i] === b[j + 1] && a[i + 1] === b[j]
	return (
		withinSlips(a, b, slips - 1, i + 1, j + 1) ||
		withinSlips(a, b, slips - 1, i + 1, j) ||
		withinSlips(a, b, slips - 1, i, j + 1) ||
		(swapped && withinSlips(a, b, slips - 1, i + 2, j + 2))
	)
}

/** Scores words against one that was typed. Its letters alone rule out most words, cheaply. */
function wordScorer(
	typed: string,
	mayBeShortened: boolean
): (word: string) => number {
	const { length } = typed
	const letters = lettersOf(typed)
	const unspaced = /\p{Script=Han}/u.test(typed)
	const sound = soundOf(typed)
	const soundSlips = sound.length >= 6 ? 1 : 0
	const first = typed.charAt(0)
	const openings =
		first + OPENINGS.filter(group => group.includes(first)).join('')
	const sounded = new Map<string, boolean>()

	function soundsAlike(word: string, held: number): boolean {
		if (
			Math.abs(word.length - length) > 3 ||
			countOf(letters & ~held & ALWAYS_SOUNDED) > soundSlips ||
			countOf(held & ~letters & ALWAYS_SOUNDED) > soundSlips ||
			!openings.includes(word.charAt(0))
		)
			return false
		const alike =
			sounded.get(word) ?? withinSlips(sound, soundOf(word), soundSlips)
		sounded.set(word, alike)
		return alike
	}

	return word => {
		const held = lettersOf(word)
		const lacking = countOf(letters & ~held)
		if (lacking === 0) {
			if (word === typed) return COST.same
			if (word.startsWith(typed)) return COST.begins
			if ((length >= 3 || unspaced) && word.includes(typed))
				return COST.within
		}
		if (length < 3) return Infinity
		if (lacking <= 1 && withinSlips(typed, word, 1)) return COST.slip
		if (soundsAlike(word, held)) return COST.sounds
		if (length >= 7 && lacking <= 2 && withinSlips(typed, word, 2))
			return COST.slips
		return mayBeShortened && word.length >= 3 && typed.startsWith(word)
			? COST.shortened
			: Infinity
	}
}

/** Whether a score took more than finding the letters as they were typed. */
export function isSimilar(score: number): boolean {
	return score >= COST.slip
}

/**
 * Scores a `searchKey` against a search, or gives Infinity. Words match in any
 * order, and one of three or more may be absent, as a middle name often is.
 */
export function nameScorer(search: string): (searchKey: string) => number {
	if (!search) return () => COST.same
	const typed = fold(search).match(WORD) ?? []
	if (typed.length === 0) return () => Infinity
	// "Daniel Orrick" finds Dan Orrick, but "Johnson" alone does not find every John.
	const scorers = typed.map(word => wordScorer(word, typed.length > 1))
	const joined = typed.join('')
	const letters = lettersOf(joined)

	/** "Mac Donald" finds McDonald, and "annmarie" finds Anne-Marie. */
	function scoreUnspaced(searchKey: string, words: string[]): number {
		const lacking = countOf(letters & ~lettersOf(searchKey))
		if (lacking > 1) return Infinity
		if (lacking === 0 && words.join('').includes(joined)) return COST.within
		const near = words.some(
			(word, at) =>
				withinSlips(joined, word, 1) ||
				withinSlips(joined, word + (words[at + 1] ?? ''), 1)
		)
		return near ? COST.slip : Infinity
	}

	return searchKey => {
		const words = searchKey.match(WORD) ?? []
		let spare = typed.length >= 3
		let total = 0
		for (const scoreWord of scorers) {
			let best = Infinity
			for (const word of words) best = Math.min(best, scoreWord(word))
			if (best === Infinity && spare) [best, spare] = [COST.absent, false]
			total += best
			if (total === Infinity) break
		}
		return total > COST.within && joined.length >= 5
			? Math.min(total, scoreUnspaced(searchKey, words))
			: total
	}
}

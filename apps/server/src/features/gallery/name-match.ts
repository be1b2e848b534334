import { fold } from '@crime-watch/contract/fold'

/** What each kind of match adds to a name's score. The lowest score is the best. */
const COST = {
	same: 0,
	begins: 1,
	within: 2,
	slip: 20,
	sounds: 25,
	slips: 30,
	absent: 60
}

const WORD = /[\p{L}\p{N}]+/gu

/** Letters that Unicode does not split into a plain letter and an accent. */
const PLAIN: Record<string, string> = {
	ł: 'l',
	ø: 'o',
	đ: 'd',
	ı: 'i',
	ß: 'ss',
	æ: 'ae',
	œ: 'oe'
}
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g')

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

function soundOf(word: string): string {
	return SPELLINGS.reduce(
		(sound, [from, to]) => sound.replace(from, to),
		word
	)
}

function wordsOf(folded: string): string[] {
	return (
		folded.replace(UNPLAIN, letter => PLAIN[letter] ?? '').match(WORD) ?? []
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

/** Scores words against one that was typed, each only once. */
function wordScorer(typed: string): (word: string) => number {
	const { length } = typed
	const unspaced = /\p{Script=Han}/u.test(typed)
	const sound = soundOf(typed)
	const first = typed.charAt(0)
	const openings =
		first + OPENINGS.filter(group => group.includes(first)).join('')
	const known = new Map<string, number>()

	function soundsAlike(word: string): boolean {
		if (
			!openings.includes(word.charAt(0)) ||
			Math.abs(word.length - length) > 3
		)
			return false
		return withinSlips(sound, soundOf(word), sound.length >= 6 ? 1 : 0)
	}

	function score(word: string): number {
		if (word === typed) return COST.same
		if (word.startsWith(typed)) return COST.begins
		if (length < 3 && !unspaced) return Infinity
		if (word.includes(typed)) return COST.within
		if (length < 3) return Infinity
		if (withinSlips(typed, word, 1)) return COST.slip
		if (soundsAlike(word)) return COST.sounds
		return length >= 7 && withinSlips(typed, word, 2)
			? COST.slips
			: Infinity
	}

	return word => {
		let cost = known.get(word)
		if (cost === undefined) known.set(word, (cost = score(word)))
		return cost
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
	const typed = wordsOf(fold(search))
	if (typed.length === 0) return () => Infinity
	const scorers = typed.map(wordScorer)
	const joined = typed.join('')

	return searchKey => {
		const words = wordsOf(searchKey)
		let spare = typed.length >= 3
		let total = 0
		for (const scoreWord of scorers) {
			let best = Infinity
			for (const word of words) best = Math.min(best, scoreWord(word))
			if (best === Infinity && spare) [best, spare] = [COST.absent, false]
			total += best
			if (total === Infinity) break
		}
		// "Mc Donald" finds McDonald, and "annemarie" finds Anne-Marie.
		return total > COST.within &&
			joined.length >= 5 &&
			words.join('').includes(joined)
			? COST.within
			: total
	}
}

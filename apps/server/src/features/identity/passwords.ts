import { hash, verify } from '@node-rs/argon2'
import type { ZxcvbnFactory } from '@zxcvbn-ts/core'

import { badField } from '#access/refusal'

const LOWEST_SCORE = 3
const OWN_WORDS = ['crime', 'watch', 'crimewatch', 'pubwatch', 'shopwatch']

let estimator: Promise<ZxcvbnFactory> | undefined

// The word lists are large, so they load on first use rather than at start.
async function loadEstimator(): Promise<ZxcvbnFactory> {
	const [{ ZxcvbnFactory }, common, english] = await Promise.all([
		import('@zxcvbn-ts/core'),
		import('@zxcvbn-ts/language-common'),
		import('@zxcvbn-ts/language-en')
	])
	return new ZxcvbnFactory({
		dictionary: { ...common.dictionary, ...english.dictionary },
		graphs: common.adjacencyGraphs,
		translations: english.translations,
		// Matching runs on the event loop and grows steeply with length.
		maxLength: 48,
		l33tMaxSubstitutions: 10
	})
}

/** Refuses a password that is easily guessed. */
export async function assertStrong(
	password: string,
	personal: string[],
	field: string
): Promise<void> {
	const words = personal.flatMap(text => [text, ...text.split(/[\s@.]+/)])
	const { score, feedback } = (await (estimator ??= loadEstimator())).check(
		password,
		[...OWN_WORDS, ...words]
	)
	if (score < LOWEST_SCORE)
		throw badField(
			field,
			`${feedback.warning ?? 'That password is easy to guess.'} Try three unrelated words.`
		)
}

/** Hashes a strong password with argon2id. */
export async function hashNewPassword(
	password: string,
	personal: string[],
	field: string = 'password'
): Promise<string> {
	await assertStrong(password, personal, field)
	return await hash(password.normalize('NFKC'))
}

/** Takes as long with no account as with one, so that timing reveals neither. */
export async function passwordMatches(
	password: string,
	stored: string | null | undefined
): Promise<boolean> {
	if (stored) return await verify(stored, password.normalize('NFKC'))
	await hash(password)
	return false
}

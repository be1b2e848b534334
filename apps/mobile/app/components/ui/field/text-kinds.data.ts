import type { TextInputProps } from 'react-native'

const EXACT = { autoCapitalize: 'none', autoCorrect: false } as const
const SPACED = 'font-semibold text-[1.25rem] tracking-widest'

/** The keypad, autofill and capitals that suit each kind of text. */
export const TEXT_KINDS = {
	text: {},
	prose: { multiline: true, className: 'min-h-36' },
	/** The name of a place or thing. */
	words: { autoCapitalize: 'words' },
	/** The user's own name. */
	name: { autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false },
	/** The user's own address. */
	email: { ...EXACT, inputMode: 'email', autoComplete: 'email' },
	otherEmail: { ...EXACT, inputMode: 'email', autoComplete: 'off' },
	phone: { inputMode: 'tel', autoComplete: 'tel' },
	exact: EXACT,
	capitals: { autoCapitalize: 'characters', autoCorrect: false },
	code: {
		autoCapitalize: 'characters',
		autoCorrect: false,
		autoComplete: 'off',
		className: SPACED
	},
	digits: {
		inputMode: 'numeric',
		autoComplete: 'one-time-code',
		className: SPACED
	},
	/** The form holds a number, or null while the box is empty. */
	number: { inputMode: 'numeric' }
} as const satisfies Record<string, TextInputProps>

import pg from 'pg'

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
const ARRAY_OF = { text: 1009, int8: 1016, date: 1182, timestamptz: 1185 }

/** From `2027-01-06 07:06:38.12+00`, as a session in UTC writes it. */
function toIsoInstant(text: string): string {
	const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3)
	return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`
}

/** From `2027-01-06T07:06:38.12+00:00`, as that session writes it inside JSON. */
export function fromJsonInstant(text: string): string {
	return toIsoInstant(text.slice(0, -3))
}

export const columnTypes = new pg.TypeOverrides()

const parseTexts = columnTypes.getTypeParser(ARRAY_OF.text) as unknown as (
	text: string
) => (string | null)[]

/** Such as permissions: words that need no quoting, none of them NULL. */
const PLAIN_WORDS = /^\{[a-z_,]+\}$/

columnTypes.setTypeParser(ARRAY_OF.text, text =>
	PLAIN_WORDS.test(text) ? text.slice(1, -1).split(',') : parseTexts(text)
)

for (const [type, arrayType, parse] of [
	[TIMESTAMPTZ, ARRAY_OF.timestamptz, toIsoInstant],
	[DATE, ARRAY_OF.date, String],
	[INT8, ARRAY_OF.int8, Number]
] as const) {
	columnTypes.setTypeParser(type, text => parse(text))
	columnTypes.setTypeParser(arrayType, text =>
		parseTexts(text).map(item => (item === null ? null : parse(item)))
	)
}

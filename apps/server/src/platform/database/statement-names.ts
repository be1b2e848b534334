const MAX_NAMES = 800
const MAX_CANDIDATES = 2000
/** Beyond this the text usually varies with the number of rows. */
const MAX_PARAMETERS = 64

/**
 * Names SQL that has been seen before, so that each connection parses and
 * plans it once. The bounds cap what a connection holds on the server.
 */
export function createStatementNames(): (
	sql: string,
	parameterCount: number
) => string | undefined {
	const names = new Map<string, string>()
	const seenOnce = new Set<string>()

	return (sql, parameterCount) => {
		// Text with no parameters may hold several statements.
		if (parameterCount === 0 || parameterCount > MAX_PARAMETERS) return
		const known = names.get(sql)
		if (known || names.size >= MAX_NAMES) return known
		if (seenOnce.delete(sql)) {
			const name = `s${names.size}`
			names.set(sql, name)
			return name
		}
		if (seenOnce.size >= MAX_CANDIDATES) seenOnce.clear()
		seenOnce.add(sql)
	}
}

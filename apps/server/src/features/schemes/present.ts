import type { Scheme } from '@crime-watch/contract/schemes'

import type { SchemeRow } from '#access/tables'

export function toScheme(row: SchemeRow): Scheme {
	return { ...row, verified: row.verifiedAt !== null }
}

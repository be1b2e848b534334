import {
	OWN_TWO_STEP_FIRST,
	TWO_STEP_REQUIRED,
	editScheme
} from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import { writes } from '#access/http/endpoint'
import { loadUser } from '#access/people'
import { assertVersion, conflict } from '#access/refusal'
import type { SchemeRow } from '#access/tables'
import { errorCode } from '#access/write'
import { tellMembers } from '#features/notices'

import { assertForceArea, slugTaken } from './checks.ts'
import { toScheme } from './present.ts'
import { loadScheme, updateScheme } from './update.ts'

const EDITED = activity(
	'scheme.edited',
	'scheme',
	'changed the scheme’s settings'
)

const UNIQUE_VIOLATION = '23505'
const TYPED = ['name', 'town', 'slug'] as const
const CHOSEN = ['type', 'forceArea', 'advisersOnly', 'requireTwoStep'] as const

/** What goes in the log: typed settings by name only, chosen ones with their values. */
function differences(
	before: SchemeRow,
	after: SchemeRow
): Record<string, unknown> {
	const differs = (field: keyof SchemeRow): boolean =>
		before[field] !== after[field]
	const values = (row: SchemeRow): object =>
		Object.fromEntries(
			CHOSEN.filter(differs).map(field => [field, row[field]])
		)
	return {
		fields: [...TYPED, ...CHOSEN].filter(differs),
		before: values(before),
		after: values(after)
	}
}

export const editSchemeEndpoint = writes(
	editScheme,
	async (
		change,
		{ standing: { schemeId, userId }, body: { version, ...edit } }
	) => {
		const before = await loadScheme(change.trx, schemeId)
		assertVersion(before.version, version)
		await assertForceArea(change, edit.forceArea)
		if (
			edit.requireTwoStep &&
			!(await loadUser(change.trx, userId, change.now)).twoStepEnabled
		)
			throw conflict(
				'two_step_first',
				OWN_TWO_STEP_FIRST,
				'requireTwoStep'
			)

		const { scheme, shutOut } = await updateScheme(
			change,
			schemeId,
			edit
		).catch((error: unknown) => {
			throw errorCode(error) === UNIQUE_VIOLATION ? slugTaken() : error
		})
		change.log(EDITED, {
			schemeId,
			targetId: schemeId,
			detail: differences(before, scheme)
		})
		if (scheme.advisersOnly !== before.advisersOnly)
			change.announce(schemeId, ['gallery', 'incidents', 'votes'])
		await tellMembers(change, {
			schemeId,
			userIds: shutOut,
			text: TWO_STEP_REQUIRED,
			explains: 'two_step'
		})
		return toScheme(scheme)
	},
	{ locks: true }
)

import { sql } from 'kysely'

import { fold } from '@crime-watch/contract/fold'
import {
	PRESET_LIMITS,
	createPreset,
	deletePreset,
	listPresets,
	setRoleDefaults,
	updatePreset
} from '@crime-watch/contract/presets'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { assertVersion, badField, conflict } from '#access/refusal'

import { passOnToHolders, releaseHolders } from './holders.ts'
import { loadPreset, loadRoleDefaults } from './queries.ts'

const CREATED = activity('preset.created', 'preset', 'added a preset')
const CHANGED = activity('preset.changed', 'preset', 'changed a preset')
const DELETED = activity('preset.deleted', 'preset', 'deleted a preset')
const DEFAULTS_CHANGED = activity(
	'scheme.role_defaults_changed',
	'scheme',
	'changed what roles get on joining'
)

async function assertRoomFor(
	change: Change,
	{ id, schemeId, nameKey }: Record<'id' | 'schemeId' | 'nameKey', string>
): Promise<void> {
	// A title shows where a role would, so it must not pass for one.
	if (Object.values(ROLE_LABELS).some(label => fold(label) === nameKey))
		throw badField('name', 'That is the name of a role. Choose another.')
	const others = await change.trx
		.selectFrom('presets')
		.select('nameKey')
		.where('schemeId', '=', schemeId)
		.where('id', '<>', id)
		.execute()
	if (others.some(other => other.nameKey === nameKey))
		throw conflict('name_taken', 'A preset has that name already.', 'name')
	if (others.length >= PRESET_LIMITS.each)
		throw conflict(
			'too_many',
			`A scheme can have ${PRESET_LIMITS.each} presets. Delete one first.`
		)
}

export const endpoints: Endpoint[] = [
	answers(listPresets, async ({ db, standing: { schemeId } }) => ({
		items: await db
			.selectFrom('presets')
			.selectAll()
			.select(
				sql<number>`(
					select count(*) from memberships where "presetId" = presets.id and status <> 'removed'
				)`.as('holders')
			)
			.where('schemeId', '=', schemeId)
			.orderBy('nameKey')
			.execute(),
		next: null,
		roleDefaults: await loadRoleDefaults(db, schemeId)
	})),

	writes(
		createPreset,
		async (change, { standing: { schemeId }, body }) => {
			const row = {
				...body,
				id: newId(),
				schemeId,
				nameKey: fold(body.name)
			}
			await assertRoomFor(change, row)
			change.log(CREATED, {
				schemeId,
				targetId: row.id,
				detail: { after: { permissions: row.permissions } }
			})
			return await change.trx
				.insertInto('presets')
				.values(row)
				.returningAll()
				.executeTakeFirstOrThrow()
		},
		{ locks: true }
	),

	writes(
		updatePreset,
		async (change, { standing: { schemeId }, params, body }) => {
			const before = await loadPreset(
				change.trx,
				schemeId,
				params.presetId
			)
			assertVersion(before.version, body.version)
			const nameKey = fold(body.name)
			await assertRoomFor(change, { id: before.id, schemeId, nameKey })
			const after = await change.trx
				.updateTable('presets')
				.set({ ...body, nameKey, version: before.version + 1 })
				.where('id', '=', before.id)
				.returningAll()
				.executeTakeFirstOrThrow()
			change.log(CHANGED, {
				schemeId,
				targetId: before.id,
				detail: {
					before: { permissions: before.permissions },
					after: { permissions: after.permissions }
				}
			})
			await passOnToHolders(change, before, after)
			return after
		},
		{ locks: true }
	),

	writes(
		deletePreset,
		async (change, { standing: { schemeId }, params }) => {
			const preset = await loadPreset(
				change.trx,
				schemeId,
				params.presetId
			)
			await releaseHolders(change, preset)
			await change.trx
				.deleteFrom('presets')
				.where('id', '=', preset.id)
				.execute()
			change.log(DELETED, { schemeId, targetId: preset.id })
		},
		{ locks: true }
	),

	writes(
		setRoleDefaults,
		async (change, { standing: { schemeId }, body }) => {
			const before = await loadRoleDefaults(change.trx, schemeId)
			const after = { ...before, ...body }
			await change.trx
				.updateTable('schemes')
				.set({ roleDefaults: JSON.stringify(after) })
				.where('id', '=', schemeId)
				.execute()
			change.log(DEFAULTS_CHANGED, {
				schemeId,
				targetId: schemeId,
				detail: { before, after }
			})
			return after
		},
		{ locks: true }
	)
]

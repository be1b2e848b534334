import type { Preset } from '@crime-watch/contract/presets'
import type { RoleDefaults } from '@crime-watch/contract/roles'

import { found } from '#access/refusal'
import type { Db } from '#platform/database/tables'

/** One of this scheme's presets, or a 404. */
export async function loadPreset(
	db: Db,
	schemeId: string,
	presetId: string
): Promise<Preset> {
	return found(
		await db
			.selectFrom('presets')
			.selectAll()
			.where('id', '=', presetId)
			.where('schemeId', '=', schemeId)
			.executeTakeFirst(),
		'preset'
	)
}

export async function loadRoleDefaults(
	db: Db,
	schemeId: string
): Promise<RoleDefaults> {
	const { roleDefaults } = await db
		.selectFrom('schemes')
		.select('roleDefaults')
		.where('id', '=', schemeId)
		.executeTakeFirstOrThrow()
	return roleDefaults
}

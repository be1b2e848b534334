import { isDeepStrictEqual } from 'node:util'

import type { Preset } from '@crime-watch/contract/presets'
import { PERMISSIONS } from '@crime-watch/contract/roles'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { changeMembership } from '#access/membership'
import type { MembershipRow } from '#access/tables'

const FOLLOWED = activity(
	'member.preset_followed',
	'membership',
	'changed a preset that {subject} held'
)

/** Former members too, since reinstating one gives back their title and permissions. */
function holdersOf(change: Change, preset: Preset): Promise<MembershipRow[]> {
	return change.trx
		.selectFrom('memberships')
		.selectAll()
		.where('presetId', '=', preset.id)
		.execute()
}

/** Holders gain and lose only what the preset did, so exceptions made for one person stay. */
export async function passOnToHolders(
	change: Change,
	before: Preset,
	after: Preset
): Promise<void> {
	for (const holder of await holdersOf(change, before)) {
		const permissions = PERMISSIONS.filter(name => {
			const given = after.permissions.includes(name)
			return given === before.permissions.includes(name)
				? holder.permissions.includes(name)
				: given
		})
		if (
			holder.role !== 'coordinator' &&
			!isDeepStrictEqual(permissions, holder.permissions)
		)
			await changeMembership(change, holder, { permissions }, FOLLOWED)
	}
}

export async function releaseHolders(
	change: Change,
	preset: Preset
): Promise<void> {
	for (const holder of await holdersOf(change, preset))
		await changeMembership(change, holder, { presetId: null }, FOLLOWED)
}

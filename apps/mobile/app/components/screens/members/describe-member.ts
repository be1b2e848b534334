import { sayDay } from '@crime-watch/contract/london'
import { MEMBER_LIMITS, type Member } from '@crime-watch/contract/members'
import {
	PERMISSIONS,
	PERMISSION_WORDS,
	type Permission,
	ROLE_LABELS
} from '@crime-watch/contract/roles'

import type { Option } from '@/types/option.types'
import { counted } from '@/utils/words'

const DAY_MS = 86_400_000

export const PERMISSION_OPTIONS: Option<Permission>[] = PERMISSIONS.map(
	value => ({
		value,
		label: PERMISSION_WORDS[value].label,
		hint: PERMISSION_WORDS[value].meaning
	})
)

export function sayPermissions(held: readonly Permission[]): string {
	return (
		held.map(name => PERMISSION_WORDS[name].label).join(', ') ||
		'No extra permissions'
	)
}

/** "Secretary", or "Sergeant (Authority)": a title never hides a role above Member. */
export function sayPosition({ role, title }: Member): string {
	if (!title) return ROLE_LABELS[role]
	return role === 'member' ? title : `${title} (${ROLE_LABELS[role]})`
}

export function sayWho(member: Member): string {
	return [
		sayPosition(member),
		...member.premises.map(place => place.name)
	].join(' · ')
}

function daysSince(moment: string): number {
	return Math.floor((Date.now() - Date.parse(moment)) / DAY_MS)
}

export function isUnseen({ lastSeenAt }: Member): boolean {
	return !!lastSeenAt && daysSince(lastSeenAt) >= MEMBER_LIMITS.unseenDays
}

export function sayLastSeen(moment: string): string {
	const days = daysSince(moment)
	return days < 1
		? 'In the last day'
		: `${counted(days, 'day')} ago, on ${sayDay(moment)}`
}

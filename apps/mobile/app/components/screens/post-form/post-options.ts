import {
	ALL_NEEDS_VERIFYING,
	ALL_USED_UP
} from '@crime-watch/contract/post-policy'
import type { getReach } from '@crime-watch/contract/post-sharing'
import type { Post } from '@crime-watch/contract/posts'
import type { Reply } from '@crime-watch/contract/route'

import type { SchemeStanding } from '@/hooks/useOptionalScheme'
import type { Option } from '@/types/option.types'
import { counted } from '@/utils/words'

import { AUDIENCE_LABELS } from '../noticeboard/describe-post'

export const BLANK_POST = {
	title: '',
	body: '',
	priority: 'normal' as const,
	attachmentIds: []
}

export function priorityOptions(whyNotUrgent: string | null): Option[] {
	return [
		{ value: 'normal', label: 'Normal' },
		{
			value: 'urgent',
			label: 'Urgent',
			hint: 'For something that members must know now.',
			whyNot: whyNotUrgent
		}
	]
}

function sayReach(others: number): string {
	return `Reaches this scheme and ${counted(others, 'other')}.`
}

/** `reach` is unknown while offline, and the server then decides. */
export function audienceOptions(
	{ scheme, whyNot }: SchemeStanding,
	reach: Reply<typeof getReach> | undefined
): Option<Post['audience']>[] {
	return [
		{
			value: 'scheme',
			label: AUDIENCE_LABELS.scheme,
			hint: `Only ${scheme.name}.`
		},
		{
			value: 'linked',
			label: AUDIENCE_LABELS.linked,
			hint: reach && sayReach(reach.linked),
			whyNot:
				reach?.linked === 0
					? 'No linked scheme receives this one’s posts.'
					: null
		},
		{
			value: 'all',
			label: AUDIENCE_LABELS.all,
			hint:
				reach &&
				`${sayReach(reach.all)} ${counted(reach.leftToday, 'such post')} left today.`,
			whyNot:
				whyNot('postToAll') ??
				(scheme.verified ? null : ALL_NEEDS_VERIFYING) ??
				(reach?.leftToday === 0 ? ALL_USED_UP : null)
		}
	]
}

import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Landmark from 'lucide-react-native/icons/landmark'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Person, isOfficial } from '@crime-watch/contract/people'

import { Tag } from './Tag'
import { type StyledTextProps, Text } from './Text'

const BADGE_ICONS = {
	police: ShieldCheck,
	council: Landmark,
	business: BadgeCheck
}

interface Props extends Pick<StyledTextProps, 'variant' | 'tone'> {
	person: Pick<Person, 'displayName' | 'badge' | 'role'>
}

/** A name with its badge. An Authority with no police or council badge is marked as unverified. */
export function PersonName({
	person: { displayName, badge, role },
	variant = 'strong',
	tone
}: Props): ReactNode {
	return (
		<View className='max-w-full shrink flex-row flex-wrap items-center gap-x-2 gap-y-0.5'>
			<Text variant={variant} tone={tone} className='max-w-full shrink'>
				{displayName}
			</Text>
			{badge && (
				<Tag
					label={badge.label}
					icon={BADGE_ICONS[badge.kind]}
					tone={badge.kind === 'business' ? 'quiet' : 'info'}
				/>
			)}
			{role === 'authority' && !isOfficial(badge) && (
				<Tag label='Unverified' tone='warning' />
			)}
		</View>
	)
}

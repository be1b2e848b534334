import Building2 from 'lucide-react-native/icons/building-2'
import Landmark from 'lucide-react-native/icons/landmark'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Person, isUnverified } from '@crime-watch/contract/people'

import { Tag } from './Tag'
import { type StyledTextProps, Text } from './Text'

const BADGE_ICONS = {
	police: ShieldCheck,
	council: Landmark,
	business: Building2
}

export type NamedPerson = Pick<Person, 'displayName' | 'badge' | 'role'>

interface Props extends Pick<StyledTextProps, 'variant' | 'tone'> {
	person: NamedPerson
}

/** A name with its badge. A role or a name that claims an office, with no badge to show it, is marked. */
export function PersonName({
	person,
	variant = 'strong',
	tone
}: Props): ReactNode {
	const { displayName, badge } = person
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
			{isUnverified(person) && <Tag label='Unverified' tone='warning' />}
		</View>
	)
}

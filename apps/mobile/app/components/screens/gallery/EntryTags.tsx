import Ban from 'lucide-react-native/icons/ban'
import Clock from 'lucide-react-native/icons/clock'
import Eye from 'lucide-react-native/icons/eye'
import Link2 from 'lucide-react-native/icons/link-2'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Tag } from '@/components/ui/Tag'

import {
	type Dated,
	KIND_LABELS,
	isInForce,
	statusToday
} from './describe-entry'

const IN_FORCE = {
	ban: { label: 'Banned', tone: 'warning', icon: Ban },
	interest: { label: KIND_LABELS.interest, tone: 'info', icon: Eye }
} as const

/** Only a ban that applies today says "Banned", and only in the scheme that made it. */
export function EntryTags({ entry }: { entry: Dated }): ReactNode {
	const { kind, source } = entry
	const status = statusToday(entry)
	return (
		<View className='max-w-full flex-row flex-wrap gap-1.5'>
			{isInForce(entry) ? (
				<Tag
					{...IN_FORCE[kind]}
					{...(source &&
						kind === 'ban' && { label: 'Banned elsewhere' })}
				/>
			) : (
				<Tag label={KIND_LABELS[kind]} />
			)}
			{status === 'pending' && (
				<Tag tone='accent' icon={Clock} label='Pending' />
			)}
			{status === 'expired' && <Tag label='Expired' />}
			{source && (
				<Tag tone='accent' icon={Link2} label={`From ${source.name}`} />
			)}
		</View>
	)
}

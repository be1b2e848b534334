import Cog from 'lucide-react-native/icons/cog'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { sayDayAndTime } from '@crime-watch/contract/london'
import { ACTIVITY_TYPES, type ActivityRow } from '@crime-watch/contract/reports'

import { Avatar } from '@/components/ui/Avatar'
import { Text } from '@/components/ui/Text'

import type { Filters } from './filters'

interface Props {
	row: ActivityRow
	/** Narrows the log to this row's person, who may since have left. */
	onChoose?: (person: Filters['person']) => void
}

const LAYOUT = 'min-h-14 flex-row items-center gap-3 px-gutter py-3'

export function LogRow({ row, onChoose }: Props): ReactNode {
	const { actorId, actorName } = row
	const content = (
		<>
			{actorId ? (
				<Avatar name={actorName} size='small' />
			) : (
				<Avatar icon={Cog} tone='quiet' size='small' />
			)}
			<View className='flex-1 gap-0.5'>
				<Text>{row.text}</Text>
				<Text variant='small' tone='quiet'>
					{sayDayAndTime(row.at)} · {ACTIVITY_TYPES[row.type]}
				</Text>
			</View>
		</>
	)
	if (!actorId || !onChoose)
		return (
			<View accessible className={LAYOUT}>
				{content}
			</View>
		)
	return (
		<Pressable
			role='button'
			accessibilityHint={`Shows only the activity of ${actorName}`}
			onPress={() => onChoose({ id: actorId, displayName: actorName })}
			className={`${LAYOUT} active:bg-ink/10`}
		>
			{content}
		</Pressable>
	)
}

import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { InviteProgress } from '@crime-watch/contract/invite-follow-up'

import { Text } from '@/components/ui/Text'

import { cn } from '@/utils/cn'

const SERIES = [
	{ key: 'invited', fill: 'bg-link' },
	{ key: 'joined', fill: 'bg-success' }
] as const

/** A pair of bars for each week, with their figures written out. */
export function WeekChart({ weeks }: Pick<InviteProgress, 'weeks'>): ReactNode {
	const full = Math.max(
		1,
		...weeks.flatMap(week => [week.invited, week.joined])
	)
	const first = weeks.findIndex(week => week.invited + week.joined > 0)
	return (
		<View
			role='list'
			aria-label='Invited and joined, by week'
			className='gap-4'
		>
			{weeks.slice(first).map(week => (
				<View
					key={week.from}
					accessible
					role='listitem'
					className='gap-1'
				>
					<Text variant='label'>
						Week of {format(parseISO(week.from), 'd MMMM')}
					</Text>
					{SERIES.map(({ key, fill }) => (
						<View key={key} className='flex-row items-center gap-2'>
							<View
								className={cn('h-3 min-w-1 rounded-full', fill)}
								style={{ width: `${(week[key] / full) * 65}%` }}
							/>
							<Text
								variant='small'
								tone='quiet'
								className='flex-1'
							>
								{week[key].toLocaleString('en-GB')} {key}
							</Text>
						</View>
					))}
				</View>
			))}
		</View>
	)
}

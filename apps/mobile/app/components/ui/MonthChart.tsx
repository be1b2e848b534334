import { type ComponentRef, type ReactNode, useRef } from 'react'
import { ScrollView, View } from 'react-native'

import { sayMonth } from '@crime-watch/contract/london'

import { Text } from './Text'

interface Props {
	label: string
	/** As 2027-03, earliest first. */
	months: readonly string[]
	counts: readonly number[]
}

const TALLEST = 120

/** A column for each month. A run too long to fit scrolls sideways, and opens on the latest. */
export function MonthChart({ label, months, counts }: Props): ReactNode {
	const view = useRef<ComponentRef<typeof ScrollView>>(null)
	const most = Math.max(1, ...counts)
	return (
		<ScrollView
			ref={view}
			horizontal
			tabIndex={0}
			contentContainerClassName='grow'
			onContentSizeChange={() =>
				view.current?.scrollToEnd({ animated: false })
			}
		>
			<View
				role='list'
				aria-label={label}
				className='grow flex-row items-end'
			>
				{months.map((month, at) => {
					const count = counts[at] ?? 0
					const figure = count.toLocaleString('en-GB')
					const startsYear = at === 0 || month.endsWith('-01')
					return (
						<View
							key={month}
							accessible
							role='listitem'
							aria-label={`${sayMonth(month)}: ${figure}`}
							className='min-w-[27px] grow items-center'
						>
							<Text
								variant='caption'
								tone={count > 0 ? 'ink' : 'quiet'}
								className='px-0.5 pb-1'
							>
								{figure}
							</Text>
							<View
								className='w-[18px] rounded-t-[4px] bg-link lg:w-2/3 lg:max-w-10'
								style={{
									height: Math.ceil((count / most) * TALLEST)
								}}
							/>
							<View className='mb-1.5 h-px self-stretch bg-line' />
							<Text
								variant='caption'
								tone='quiet'
								className='px-px'
							>
								{sayMonth(month, 'MMM')}
							</Text>
							<Text variant='caption' tone='quiet'>
								{startsYear ? sayMonth(month, '’yy') : '\u00a0'}
							</Text>
						</View>
					)
				})}
			</View>
		</ScrollView>
	)
}

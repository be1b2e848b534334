import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { VIEWS } from '@/components/layout/bar/views.data'
import { withWaiting } from '@/components/layout/bar/with-waiting'
import { Count } from '@/components/ui/Count'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useNeedsCount } from '@/hooks/useNeedsCount'
import { useStack } from '@/hooks/useStack'

/** One tap from Home to each view across schemes. */
export function HomeViews({ schemes }: { schemes: number }): ReactNode {
	const stack = useStack()
	const needs = useNeedsCount()
	return (
		<View className='rounded-lg bg-card p-1'>
			<Text variant='caption' tone='quiet' className='px-2.5 pt-1.5'>
				Across your {schemes} schemes
			</Text>
			<View className='flex-row flex-wrap'>
				{VIEWS.map(({ name, label, short, icon }) => {
					const count = name === 'NeedsYou' ? needs : 0
					return (
						<Pressable
							key={name}
							role='link'
							aria-label={withWaiting(label, count)}
							onPress={() => stack.navigate(name)}
							className='min-w-control grow items-center gap-1 rounded px-0.5 pb-2 pt-3 hover:bg-ink/5 active:bg-ink/10'
						>
							<Icon icon={icon} size={24} tone='accent' />
							<Text variant='caption'>{short}</Text>
							<View className='absolute left-1/2 top-1 ml-1.5'>
								<Count count={count} />
							</View>
						</Pressable>
					)
				})}
			</View>
		</View>
	)
}

import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down'
import { type ReactNode, useState } from 'react'
import { Pressable, View } from 'react-native'

import type { MyScheme } from '@crime-watch/contract/my-schemes'

import { Count } from '@/components/ui/Count'
import { Heading } from '@/components/ui/Heading'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useLargeText } from '@/hooks/useLargeText'
import { useMe } from '@/hooks/useMe'
import { useMySchemes } from '@/hooks/useMySchemes'
import { useWaitingElsewhere } from '@/hooks/useWaitingElsewhere'
import { cn } from '@/utils/cn'

import { describeScheme } from '../my-schemes/describe-scheme'
import { SchemeSwitcher } from './SchemeSwitcher'
import { greeting } from './greeting'

const LONG_TITLE = 22

export function HomeHeader({ chosen }: { chosen: MyScheme | null }): ReactNode {
	const me = useMe()
	const { schemes } = useMySchemes()
	const elsewhere = useWaitingElsewhere()
	const stacked = useLargeText()
	const title = chosen?.scheme.name ?? 'Welcome to Crime Watch'
	const [switching, setSwitching] = useState(false)
	return (
		<View className='rounded-b-3xl bg-bar px-gutter pb-4 pt-5 lg:rounded-lg lg:p-6'>
			<Text variant='label' tone='highlight'>
				{greeting(me.displayName)}
			</Text>
			<View
				className={cn(
					'gap-3',
					stacked ? 'items-start' : 'flex-row flex-wrap items-center'
				)}
			>
				<View
					className={cn(
						'gap-0.5 pt-1',
						!stacked && 'flex-1 min-w-[176px] web:min-w-min'
					)}
				>
					<Heading
						level={1}
						tone='onAction'
						className={cn(
							'lg:text-3xl',
							title.length > LONG_TITLE && 'text-xl'
						)}
					>
						{title}
					</Heading>
					{chosen && (
						<Text variant='small' tone='onBar'>
							{describeScheme(chosen)}
						</Text>
					)}
				</View>
				{schemes.length > 1 && (
					<View>
						<Pressable
							role='button'
							aria-label='Switch scheme'
							accessibilityHint={`${elsewhere} waiting in other schemes`}
							onPress={() => setSwitching(true)}
							className='min-h-control flex-row items-center gap-1 rounded-full bg-on-action/15 pl-4 pr-3 active:opacity-70'
						>
							<Text
								variant='label'
								tone='onAction'
								maxFontSizeMultiplier={1.3}
							>
								Switch
							</Text>
							<Icon
								icon={ChevronsUpDown}
								size={16}
								tone='onAction'
							/>
						</Pressable>
						<View
							testID='waiting-elsewhere'
							pointerEvents='none'
							className='absolute -right-1 -top-1'
						>
							<Count count={elsewhere} />
						</View>
					</View>
				)}
			</View>
			{switching && (
				<SchemeSwitcher onClose={() => setSwitching(false)} />
			)}
		</View>
	)
}

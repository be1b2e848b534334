import { useRoute } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Heading } from '@/components/ui/Heading'
import { IconButton } from '@/components/ui/button/IconButton'

import { useStack } from '@/hooks/useStack'
import { schemeIdOf } from '@/navigation/open-screen'
import { cn } from '@/utils/cn'

import { SchemeName } from './SchemeName'
import { isDestination } from './bar/destinations.data'

export interface PageHeaderProps {
	title: string
	/** IconButtons or a MoreButton. */
	actions?: ReactNode
}

export function PageHeader({ title, actions }: PageHeaderProps): ReactNode {
	const stack = useStack()
	const route = useRoute()
	const schemeId = schemeIdOf(route)
	const back =
		!isDestination(route.name) &&
		stack.getState().routes[0]?.key !== route.key
	return (
		<View
			className={cn(
				'min-h-[68px] flex-row items-center gap-1 py-2 pr-1 lg:mt-3',
				back ? 'pl-1' : 'pl-gutter'
			)}
		>
			{back && (
				<IconButton
					icon={ArrowLeft}
					label='Back'
					onPress={() => stack.goBack()}
				/>
			)}
			<View className='flex-1'>
				{schemeId && <SchemeName oneLine schemeId={schemeId} />}
				<Heading
					level={1}
					numberOfLines={2}
					maxFontSizeMultiplier={1.5}
					className={cn(back && 'text-xl')}
				>
					{title}
				</Heading>
			</View>
			{actions}
		</View>
	)
}

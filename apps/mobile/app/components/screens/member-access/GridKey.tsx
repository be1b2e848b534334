import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useDesk } from '@/hooks/useDesk'
import { cn } from '@/utils/cn'

import { PERMISSION_OPTIONS } from '../members/describe-member'
import { CELL } from './GridRow'
import { PERMISSION_ICONS } from './permission-icons.data'

/** Names the grid's columns: above each at a desk, and as a key on a phone. */
export function GridKey(): ReactNode {
	const desk = useDesk()
	return (
		<View
			aria-hidden
			className={cn(
				'flex-row',
				desk ? 'justify-end pr-2' : 'flex-wrap gap-x-4 gap-y-1.5'
			)}
		>
			{PERMISSION_OPTIONS.map(({ value, label }) => (
				<View
					key={value}
					className={cn(
						'gap-1.5',
						desk ? CELL : 'max-w-full flex-row items-center'
					)}
				>
					<Icon
						icon={PERMISSION_ICONS[value]}
						size={16}
						tone='quiet'
					/>
					<Text
						variant='caption'
						tone='quiet'
						className='shrink lg:text-center'
					>
						{label}
					</Text>
				</View>
			))}
		</View>
	)
}

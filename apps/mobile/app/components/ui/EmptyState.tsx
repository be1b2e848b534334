import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Glyph } from '@/types/icon.types'

import { Avatar } from './Avatar'
import { Text } from './Text'
import { Button, type ButtonProps } from './button/Button'

export interface EmptyStateProps {
	icon: Glyph
	title: string
	hint?: string
	action?: ButtonProps
}

export function EmptyState({
	icon,
	title,
	hint,
	action
}: EmptyStateProps): ReactNode {
	return (
		<View className='w-full max-w-entry items-center gap-2 self-center px-gutter py-10'>
			<Avatar icon={icon} size='large' tone='accent' />
			<Text variant='heading' className='mt-2 text-center'>
				{title}
			</Text>
			{!!hint && (
				<Text tone='quiet' className='text-center'>
					{hint}
				</Text>
			)}
			{action && <Button className='mt-3' {...action} />}
		</View>
	)
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Heading } from './Heading'
import { Text } from './Text'
import { Button, type ButtonProps } from './button/Button'

interface Props {
	title: string
	hint?: string
	action?: ButtonProps
	children: ReactNode
}

export function Section({ title, hint, action, children }: Props): ReactNode {
	return (
		<View className='gap-2.5 pt-1'>
			<View className='flex-row flex-wrap items-center justify-between gap-x-2'>
				<Heading className='shrink'>{title}</Heading>
				{action && (
					<Button
						variant='quiet'
						className='-my-2.5 -mr-3'
						{...action}
					/>
				)}
			</View>
			{!!hint && (
				<Text variant='small' tone='quiet' className='-mt-1.5'>
					{hint}
				</Text>
			)}
			{children}
		</View>
	)
}

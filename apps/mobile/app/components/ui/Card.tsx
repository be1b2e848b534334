import { Children, type ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/utils/cn'

interface Props {
	/** For Rows and the like: no padding, and a rule between each two. */
	rows?: boolean
	className?: string
	children: ReactNode
}

export function Card({ rows, className, children }: Props): ReactNode {
	return (
		<View
			className={cn(
				'overflow-hidden rounded-lg bg-card',
				!rows && 'gap-3 p-gutter',
				className
			)}
		>
			{rows
				? Children.map(Children.toArray(children), (row, index) => (
						<View
							className={cn(index > 0 && 'border-t border-rule')}
						>
							{row}
						</View>
					))
				: children}
		</View>
	)
}

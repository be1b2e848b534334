import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'

import { Heading } from '../Heading'
import { Overlay } from './Overlay'

interface Props {
	title: string
	onClose: () => void
	children: ReactNode
}

export function Dialog({ title, onClose, children }: Props): ReactNode {
	return (
		<Overlay label={title} onClose={onClose}>
			<View
				pointerEvents='box-none'
				className='flex-1 items-center justify-center px-6 py-16'
			>
				<ScrollView
					className='w-full max-w-sm grow-0 rounded-lg bg-card'
					contentContainerClassName='gap-2 p-5'
				>
					<Heading>{title}</Heading>
					{children}
				</ScrollView>
			</View>
		</Overlay>
	)
}

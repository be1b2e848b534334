import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import {
	useSafeAreaFrame,
	useSafeAreaInsets
} from 'react-native-safe-area-context'

import { SchemeReminder } from '@/components/layout/SchemeReminder'

import { Heading } from '../Heading'
import { Overlay } from './Overlay'
import { SheetPanel } from './SheetPanel'

interface Props {
	title: string
	/** Leave it out, and the sheet shows for as long as it is mounted. */
	open?: boolean
	onClose: () => void
	/** A form's `mayLeave`, so that a stray tap loses nothing. */
	mayClose?: () => Promise<boolean>
	/** Stays in view beneath the content. */
	footer?: ReactNode
	/** False for a PagedList, which scrolls itself. The sheet is then tall. */
	scroll?: boolean
	children: ReactNode
}

export function Sheet({
	title,
	open = true,
	onClose,
	mayClose,
	footer,
	scroll = true,
	children
}: Props): ReactNode {
	const insets = useSafeAreaInsets()
	const { height } = useSafeAreaFrame()
	if (!open) return null

	async function close(): Promise<void> {
		if (!mayClose || (await mayClose())) onClose()
	}

	return (
		<Overlay label={title} onClose={close}>
			<View
				pointerEvents='box-none'
				className='flex-1 items-center justify-end lg:justify-center lg:pb-8'
				style={{ paddingTop: insets.top + 32 }}
			>
				<SheetPanel
					head={
						<>
							<SchemeReminder />
							<Heading>{title}</Heading>
						</>
					}
					height={scroll ? undefined : height * 0.85}
					onClose={close}
				>
					{scroll ? (
						<ScrollView
							tabIndex={0}
							keyboardShouldPersistTaps='handled'
							contentContainerClassName='gap-4 px-gutter pb-gutter'
						>
							{children}
						</ScrollView>
					) : (
						<View className='flex-1'>{children}</View>
					)}
					{!!footer && (
						<View className='gap-2 border-t border-rule px-gutter py-3'>
							{footer}
						</View>
					)}
				</SheetPanel>
			</View>
		</Overlay>
	)
}

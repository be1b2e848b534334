import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { Notice } from './Notice'

const KINDS: ToastConfig = {
	notice: ({ text1, props, isVisible }) => (
		<View aria-live='polite' className='w-full max-w-entry px-gutter'>
			{isVisible && (
				<View className='rounded-lg border border-line'>
					<Notice tone={props.tone}>{text1}</Notice>
				</View>
			)}
		</View>
	)
}

/** Where `toast` draws. It never takes a tap from the header beneath it. */
export function Toasts(): ReactNode {
	const { top } = useSafeAreaInsets()
	return (
		<View pointerEvents='none' className='absolute inset-0'>
			<Toast
				config={KINDS}
				type='notice'
				topOffset={top + 8}
				swipeable={false}
			/>
		</View>
	)
}

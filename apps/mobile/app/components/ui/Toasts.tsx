import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { useDesk } from '@/hooks/useDesk'

import { Notice } from './Notice'

const KINDS: ToastConfig = {
	notice: ({ text1, props, isVisible }) => (
		<View aria-live='polite' className='w-full max-w-entry px-8'>
			{isVisible && (
				<View className='rounded-[13px] border border-edge'>
					<Notice tone={props.tone}>{text1}</Notice>
				</View>
			)}
		</View>
	)
}

// Clears the bottom bar and a page's main button.
const ABOVE_FOOTER = { phone: 148, desk: 88 }

/** Where `toast` draws. It never takes a tap from what is beneath it. */
export function Toasts(): ReactNode {
	const desk = useDesk()
	const { bottom } = useSafeAreaInsets()
	return (
		<View pointerEvents='none' className='absolute inset-0'>
			<Toast
				config={KINDS}
				type='notice'
				position='bottom'
				bottomOffset={bottom + ABOVE_FOOTER[desk ? 'desk' : 'phone']}
				swipeable={false}
			/>
		</View>
	)
}

import type { ReactNode } from 'react'
import { Platform, Pressable, View, Modal as WebModal } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { Modal } from 'react-native-paper'

import { ScreenPortal } from './ScreenPortal'

interface Props {
	label: string
	onClose: () => void
	children: ReactNode
}

const FILL = { flex: 1 }
const EDGE_TO_EDGE = { marginTop: 0, marginBottom: 0 }

/**
 * A dimmed layer over the app. A browser gets its modal, which traps focus. A
 * phone gets Paper's, because iOS cannot present one native modal beside another.
 */
export function Overlay({ label, onClose, children }: Props): ReactNode {
	const layer = (
		<View className='flex-1 bg-scrim/60'>
			<Pressable
				aria-hidden
				tabIndex={-1}
				onPress={onClose}
				className='absolute inset-0 cursor-default'
			/>
			<KeyboardAvoidingView
				behavior='padding'
				pointerEvents='box-none'
				style={FILL}
			>
				{children}
			</KeyboardAvoidingView>
		</View>
	)

	if (Platform.OS === 'web')
		return (
			<WebModal transparent aria-label={label} onRequestClose={onClose}>
				{layer}
			</WebModal>
		)

	return (
		<ScreenPortal>
			<Modal
				visible
				onDismiss={onClose}
				style={EDGE_TO_EDGE}
				contentContainerStyle={FILL}
			>
				{layer}
			</Modal>
		</ScreenPortal>
	)
}

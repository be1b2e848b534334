import { useIsFocused } from '@react-navigation/native'
import Delete from 'lucide-react-native/icons/delete'
import {
	type ReactNode,
	useEffect,
	useEffectEvent,
	useLayoutEffect,
	useRef,
	useState
} from 'react'
import { AccessibilityInfo, View } from 'react-native'

import { PIN_LENGTH } from '@/schemas/pin.schema'
import { watchKeys } from '@/services/device/keys.service'
import { cn } from '@/utils/cn'

import { Text } from '../Text'
import { toast } from '../toast'
import { PinKey, type PinKeyProps } from './PinKey'

interface Props {
	/** Called at the last digit. The pad clears when it has finished. */
	onPin: (pin: string) => unknown
	error?: string | null
	/** Fills the corner beside the zero. */
	extraKey?: PinKeyProps
}

const ROWS = ['123', '456', '789']
const DOTS = Array.from({ length: PIN_LENGTH }, (_, place) => place)

export function PinPad({ onPin, error, extraKey }: Props): ReactNode {
	// Keys can come faster than renders.
	const typed = useRef('')
	const [filled, setFilled] = useState(0)
	const focused = useIsFocused()

	function hold(digits: string): void {
		typed.current = digits
		setFilled(digits.length)
	}

	async function press(key: string): Promise<void> {
		if (typed.current.length === PIN_LENGTH) return
		if (key === 'Backspace') return hold(typed.current.slice(0, -1))
		if (!/^\d$/.test(key)) return
		hold(typed.current + key)
		if (typed.current.length < PIN_LENGTH) return
		try {
			await onPin(typed.current)
		} catch (thrown) {
			toast.error(thrown)
		}
		hold('')
	}

	const hearKey = useEffectEvent(press)
	// Before the pad is painted, or a quick first digit would be lost.
	useLayoutEffect(() => {
		if (focused) return watchKeys(key => void hearKey(key))
	}, [focused])

	useEffect(() => {
		if (error) AccessibilityInfo.announceForAccessibility(error)
	}, [error])

	const digitKey = (digit: string): ReactNode => (
		<PinKey key={digit} label={digit} onPress={() => void press(digit)} />
	)

	return (
		<View className='w-full max-w-80 gap-2 self-center'>
			<View
				accessible
				role='img'
				aria-label={`${filled} of ${PIN_LENGTH} digits entered`}
				className='flex-row justify-center gap-4'
			>
				{DOTS.map(place => (
					<View
						key={place}
						className={cn(
							'h-4 w-4 rounded-full border-2',
							place < filled
								? 'border-link bg-link'
								: 'border-edge bg-page'
						)}
					/>
				))}
			</View>
			<View className='min-h-10 justify-center'>
				{!!error && (
					<Text
						role='alert'
						variant='label'
						tone='danger'
						className='text-center'
					>
						{error}
					</Text>
				)}
			</View>
			{ROWS.map(row => (
				<View key={row} className='flex-row gap-2'>
					{[...row].map(digitKey)}
				</View>
			))}
			<View className='flex-row gap-2'>
				{extraKey ? (
					<PinKey {...extraKey} />
				) : (
					<View className='flex-1' />
				)}
				{digitKey('0')}
				<PinKey
					label='Delete a digit'
					icon={Delete}
					onPress={() => void press('Backspace')}
				/>
			</View>
		</View>
	)
}

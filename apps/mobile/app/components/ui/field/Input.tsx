import { type ComponentRef, type ReactNode, type Ref, useState } from 'react'
import { TextInput, type TextInputProps, View } from 'react-native'

import { useLook } from '@/hooks/useLook'
import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'

export interface InputProps extends TextInputProps {
	icon?: Glyph
	trailing?: ReactNode
	invalid?: boolean
	ref?: Ref<ComponentRef<typeof TextInput>>
}

/** The bare text box. In a form, use TextField. */
export function Input({
	icon,
	trailing,
	invalid,
	className,
	onFocus,
	onBlur,
	...rest
}: InputProps): ReactNode {
	const { palette, dark } = useLook()
	const [focused, setFocused] = useState(false)
	return (
		<View
			className={cn(
				'flex-row items-center rounded-lg bg-card dark:bg-input',
				focused ? 'border-2' : 'border p-px',
				invalid
					? 'border-danger'
					: focused
						? 'border-link'
						: 'border-edge'
			)}
		>
			{icon && (
				<View className='pl-3'>
					<Icon icon={icon} tone='quiet' />
				</View>
			)}
			<TextInput
				aria-invalid={invalid}
				placeholderTextColor={palette.quiet}
				selectionColor={palette.link}
				keyboardAppearance={dark ? 'dark' : 'light'}
				textAlignVertical={rest.multiline ? 'top' : 'center'}
				// No line height: iOS sets one-line inputs off centre with one.
				className={cn(
					'min-h-control min-w-0 flex-1 rounded-lg px-3 py-3 font-normal text-[1rem] text-ink web:outline-none',
					className
				)}
				onFocus={event => {
					setFocused(true)
					onFocus?.(event)
				}}
				onBlur={event => {
					setFocused(false)
					onBlur?.(event)
				}}
				{...rest}
			/>
			{trailing}
		</View>
	)
}

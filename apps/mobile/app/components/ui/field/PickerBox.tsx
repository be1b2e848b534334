import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ComponentRef, ReactNode, Ref } from 'react'
import { Pressable, type PressableProps, type View } from 'react-native'

import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import { Text } from '../Text'

interface Props extends Pick<
	PressableProps,
	'aria-label' | 'aria-expanded' | 'onPress'
> {
	text: string
	icon?: Glyph
	isPlaceholder?: boolean
	invalid?: boolean
	ref?: Ref<ComponentRef<typeof View>>
}

/** Looks like a text box, and opens a sheet to pick from. */
export function PickerBox({
	text,
	icon,
	isPlaceholder,
	invalid,
	...rest
}: Props): ReactNode {
	return (
		<Pressable
			role='button'
			className={cn(
				'min-h-[52px] flex-row items-center rounded-lg border bg-card px-3 py-2 active:opacity-70 dark:bg-input',
				invalid ? 'border-danger' : 'border-edge'
			)}
			{...rest}
		>
			{icon && <Icon icon={icon} tone='quiet' />}
			<Text
				tone={isPlaceholder ? 'quiet' : 'ink'}
				className={cn('shrink grow pr-0.5', icon && 'pl-3')}
			>
				{text}
			</Text>
			<Icon icon={ChevronDown} tone='quiet' />
		</Pressable>
	)
}

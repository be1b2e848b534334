import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { usePress } from '@/hooks/usePress'
import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import type { Tone } from '../Text'

interface Props {
	icon: Glyph
	label: string
	onPress: () => unknown
	tone?: Tone
	filled?: boolean
	disabled?: boolean
}

export function IconButton({
	icon,
	label,
	onPress,
	tone = 'ink',
	filled,
	disabled
}: Props): ReactNode {
	const [press, pending] = usePress(onPress)
	return (
		<Pressable
			role='button'
			aria-label={label}
			disabled={disabled}
			onPress={pending ? undefined : press}
			className={cn(
				'h-control w-control items-center justify-center rounded-full',
				filled
					? 'bg-action active:bg-action/80 web:hover:brightness-90'
					: 'hover:bg-ink/5 active:bg-ink/10',
				disabled || pending ? 'opacity-40' : 'opacity-100'
			)}
		>
			<Icon icon={icon} size={22} tone={filled ? 'onAction' : tone} />
		</Pressable>
	)
}

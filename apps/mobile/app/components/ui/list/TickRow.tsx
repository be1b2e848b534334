import Check from 'lucide-react-native/icons/check'
import type { ComponentRef, ReactNode, Ref } from 'react'
import { Pressable, View } from 'react-native'

import { cn } from '@/utils/cn'

import { Icon } from '../Icon'
import { type NamedPerson, PersonName } from '../PersonName'
import { Text } from '../Text'

interface Props {
	label: string
	/** Drawn with their badge, in place of the plain label. */
	person?: NamedPerson
	hint?: string | null
	checked: boolean
	onChange: (checked: boolean) => void
	/** One of a set from which only one is chosen. */
	radio?: boolean
	/** Draws only the box, as in a table. The label is for screen readers. */
	bare?: boolean
	avatar?: ReactNode
	trailing?: ReactNode
	/** Turns the row off, and says why. */
	whyNot?: string | null
	ref?: Ref<ComponentRef<typeof View>>
}

export function TickRow({
	label,
	person,
	hint,
	checked,
	onChange,
	radio,
	bare,
	avatar,
	trailing,
	whyNot,
	ref
}: Props): ReactNode {
	const note = whyNot ?? hint
	const tone = whyNot ? 'quiet' : 'ink'
	const flip = (): void => onChange(radio || !checked)
	return (
		<Pressable
			ref={ref}
			role={radio ? 'radio' : 'checkbox'}
			aria-label={
				bare ? [label, note].filter(Boolean).join('. ') : undefined
			}
			aria-checked={checked}
			disabled={!!whyNot}
			onPress={flip}
			// In a browser, Pressable answers the space bar only for buttons.
			onKeyDown={event => {
				if (event.nativeEvent.key !== ' ' || whyNot) return
				event.preventDefault()
				flip()
			}}
			className='min-h-14 flex-row items-center gap-3 px-gutter py-3 hover:bg-ink/5 active:bg-ink/10'
		>
			<View
				className={cn(
					'h-6 w-6 items-center justify-center border-2',
					radio ? 'rounded-full' : 'rounded-md',
					checked ? 'border-action bg-action' : 'border-edge',
					whyNot && 'opacity-40'
				)}
			>
				{checked &&
					(radio ? (
						<View className='h-2 w-2 rounded-full bg-on-action' />
					) : (
						<Icon icon={Check} size={16} tone='onAction' />
					))}
			</View>
			{avatar}
			{!bare && (
				<View className='flex-1 gap-0.5'>
					{person ? (
						<PersonName person={person} tone={tone} />
					) : (
						<Text tone={tone} className='font-medium'>
							{label}
						</Text>
					)}
					{!!note && (
						<Text variant='small' tone='quiet'>
							{note}
						</Text>
					)}
				</View>
			)}
			{trailing}
		</Pressable>
	)
}

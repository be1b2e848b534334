import ChevronRight from 'lucide-react-native/icons/chevron-right'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Person } from '@crime-watch/contract/people'

import { useActionCard } from '@/hooks/useActionCard'
import { useLargeText } from '@/hooks/useLargeText'
import { usePress } from '@/hooks/usePress'
import type { Glyph } from '@/types/icon.types'
import { cn } from '@/utils/cn'

import { Avatar } from '../Avatar'
import { Icon } from '../Icon'
import { PersonName } from '../PersonName'
import { Text } from '../Text'
import { IconButton } from '../button/IconButton'
import { type Actions, offered } from '../overlay/ActionCard'

interface Props {
	title: string
	/** Given, even as null, it makes the title a person's name. */
	badge?: Person['badge']
	/** With it, an Authority who has no badge is marked as unverified. */
	personRole?: Person['role']
	avatar?: ReactNode
	/** Short for an avatar that is only an icon. */
	icon?: Glyph
	preview?: string | null
	/** Tags, in a wrapping line beneath. */
	tags?: ReactNode
	/** A time, Count or Tag at the end. Nothing that can be pressed. */
	trailing?: ReactNode
	onPress?: () => unknown
	/** Opened by the "more" button or a long press. */
	actions?: Actions
	/** Buttons beneath the row, such as Accept and Decline. */
	children?: ReactNode
}

export function Row({
	title,
	badge,
	personRole,
	avatar,
	icon,
	preview,
	tags,
	trailing,
	onPress,
	actions = [],
	children
}: Props): ReactNode {
	const showCard = useActionCard()
	const stacked = useLargeText()
	const hasActions = offered(actions).length > 0
	const showActions = hasActions
		? () => showCard({ title, actions })
		: undefined
	const [press, pending] = usePress(() => (onPress ?? showActions)?.())

	const end =
		typeof trailing === 'string' ? (
			<Text
				variant='small'
				tone='quiet'
				className={cn(!stacked && 'max-w-[45%] shrink-0')}
			>
				{trailing}
			</Text>
		) : (
			trailing
		)
	// A time shares the title's line, which leaves the preview the whole width.
	const place = stacked
		? 'beneath'
		: typeof trailing === 'string'
			? 'title'
			: 'side'
	const layout = cn(
		'min-h-14 flex-1 flex-row items-center gap-3 py-3 pl-gutter',
		!hasActions && 'pr-gutter'
	)
	const content = (
		<>
			{avatar ?? (icon && <Avatar icon={icon} tone='accent' />)}
			<View className='flex-1 gap-0.5'>
				<View className='flex-row items-baseline justify-between gap-3'>
					{badge === undefined ? (
						<Text variant='strong' className='min-w-0 shrink'>
							{title}
						</Text>
					) : (
						<PersonName
							person={{
								displayName: title,
								badge,
								role: personRole
							}}
						/>
					)}
					{place === 'title' && end}
				</View>
				{!!preview && (
					<Text
						variant='small'
						tone='quiet'
						numberOfLines={
							stacked || preview.includes('\n') ? 4 : 2
						}
					>
						{preview}
					</Text>
				)}
				{!!tags && (
					<View className='mt-1 flex-row flex-wrap items-center gap-1.5'>
						{tags}
					</View>
				)}
				{place === 'beneath' && (
					<View className='items-start gap-1'>{end}</View>
				)}
			</View>
			{place === 'side' && !!end && (
				<View className='max-w-[45%] items-end gap-1'>{end}</View>
			)}
			{onPress && !hasActions && !end && (
				<Icon icon={ChevronRight} tone='quiet' />
			)}
		</>
	)

	return (
		<View>
			<View className='flex-row items-center'>
				{onPress || hasActions ? (
					<Pressable
						role='button'
						onPress={pending ? undefined : press}
						onLongPress={showActions}
						className={cn(
							layout,
							'hover:bg-ink/5 active:bg-ink/10'
						)}
					>
						{content}
					</Pressable>
				) : (
					<View className={layout}>{content}</View>
				)}
				{showActions && (
					<IconButton
						icon={EllipsisVertical}
						label={`More for ${title}`}
						tone='quiet'
						onPress={showActions}
					/>
				)}
			</View>
			{!!children && (
				<View className='flex-row flex-wrap gap-2 px-gutter pb-3'>
					{children}
				</View>
			)}
		</View>
	)
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { isImage } from '@crime-watch/contract/attachments'
import type { Message, Seat } from '@crime-watch/contract/chat'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { AttachmentList } from '@/components/ui/attachments/AttachmentList'

import { useLargeText } from '@/hooks/useLargeText'
import { useMe } from '@/hooks/useMe'
import { cn } from '@/utils/cn'

import { Bubble } from './Bubble'
import { sayCaption, sayNewDay } from './message-words'

interface Props {
	message: Message
	/** Those above and beneath it. */
	previous?: Message
	next?: Message
	seats: Seat[]
}

export function SentMessage({
	message,
	previous,
	next,
	seats
}: Props): ReactNode {
	const { sender, text, attachment } = message
	const own = sender.id === useMe().id
	const large = useLargeText()
	const day = sayNewDay(message, previous)
	const caption = sayCaption(message, next, own ? seats : null)
	const startsRun = !!day || previous?.senderId !== sender.id
	return (
		<View className={startsRun ? 'pt-3' : 'pt-1'}>
			{!!day && (
				<Text
					variant='caption'
					tone='quiet'
					className='pb-3 text-center'
				>
					{day}
				</Text>
			)}
			<View
				className={cn(
					'flex-row gap-2',
					own ? 'self-end' : 'self-start',
					large ? 'w-full' : 'w-[88%]'
				)}
			>
				{!own && (
					<View className='w-8'>
						{startsRun && (
							<PersonAvatar person={sender} size='small' />
						)}
					</View>
				)}
				<View
					className={cn(
						'flex-1 gap-1',
						own ? 'items-end' : 'items-start'
					)}
				>
					{!own && startsRun && (
						<PersonName person={sender} variant='label' />
					)}
					{attachment && (
						<View
							className={
								isImage(attachment)
									? 'max-w-full'
									: 'w-full max-w-entry'
							}
						>
							<AttachmentList attachments={[attachment]} />
						</View>
					)}
					{!!text && <Bubble text={text} own={own} />}
					{!!caption && (
						<Text variant='caption' tone='quiet' className='px-1'>
							{caption}
						</Text>
					)}
				</View>
			</View>
		</View>
	)
}

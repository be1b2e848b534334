import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { GalleryEntry } from '@crime-watch/contract/gallery'

import { Text } from '@/components/ui/Text'

import { EntryPhoto } from './EntryPhoto'
import { EntryTags } from './EntryTags'
import { sayTerm } from './describe-entry'

interface Props {
	entry: GalleryEntry
	onPress: () => void
}

/** An entry in a grid. */
export function EntryCard({ entry, onPress }: Props): ReactNode {
	return (
		<Pressable
			role='button'
			onPress={onPress}
			className='grow overflow-hidden rounded-lg bg-card active:opacity-70'
		>
			<EntryPhoto cover={entry.cover} className='aspect-square w-full' />
			<View className='grow justify-between gap-2 p-3'>
				<View>
					<Text variant='strong'>{entry.name}</Text>
					{!!entry.alias && (
						<Text variant='small' tone='quiet'>
							“{entry.alias}”
						</Text>
					)}
				</View>
				<View className='gap-1'>
					<EntryTags entry={entry} />
					<Text variant='caption' tone='quiet'>
						{sayTerm(entry)}
					</Text>
				</View>
			</View>
		</Pressable>
	)
}

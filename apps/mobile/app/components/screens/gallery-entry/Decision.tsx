import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { GalleryEntry } from '@crime-watch/contract/gallery'

import { Button } from '@/components/ui/button/Button'

import { useOnline } from '@/hooks/useOnline'

import { ApproveButton } from './ApproveButton'
import { useRemoval } from './useRemoval'

interface Props {
	entry: GalleryEntry
	onRemoved: () => void
}

/** An approver's two answers to a pending entry. */
export function Decision({ entry, onRemoved }: Props): ReactNode {
	const online = useOnline()
	const { verb, askToRemove } = useRemoval(entry, onRemoved)
	return (
		<View className='flex-row flex-wrap items-start gap-2'>
			<Button
				label={verb}
				spoken={`${verb} entry`}
				variant='outline'
				className='grow'
				disabled={!online}
				onPress={askToRemove}
			/>
			<View className='max-w-full grow'>
				<ApproveButton entry={entry} />
			</View>
		</View>
	)
}

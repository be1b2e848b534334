import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useConfirm } from '@/hooks/useConfirm'
import { discard, retry } from '@/services/outbox/outbox.service'
import type { Queued } from '@/store/outbox/outbox.slice'

import { Card } from './Card'
import { PendingTag } from './PendingTag'
import { Text } from './Text'
import { DraftFile } from './attachments/DraftFile'
import { IconButton } from './button/IconButton'

/** Goes beneath a queued item's text: its files, its state, retry and discard. */
export function PendingMark({ item }: { item: Queued<unknown> }): ReactNode {
	const confirm = useConfirm()

	async function askToDiscard(): Promise<void> {
		const agreed = await confirm({
			title: 'Discard this?',
			message: 'What you wrote will be deleted from this device.',
			action: 'Discard',
			cancel: 'Keep it',
			destructive: true
		})
		if (agreed) await discard(item)
	}

	return (
		<View className='gap-1'>
			{item.files.length > 0 && (
				<Card rows className='border border-rule'>
					{item.files.map(file => (
						<DraftFile key={file.id} file={file} />
					))}
				</Card>
			)}
			<View className='flex-row flex-wrap items-center'>
				<View aria-live='polite' className='mr-2 grow'>
					<PendingTag failed={!!item.failure} />
				</View>
				<IconButton
					icon={RotateCw}
					label='Try again'
					tone='link'
					disabled={!!item.sentId}
					onPress={() => retry(item)}
				/>
				<IconButton
					icon={Trash}
					label='Discard'
					tone='quiet'
					disabled={!!item.sentId}
					onPress={askToDiscard}
				/>
			</View>
			{!!item.failure && (
				<Text variant='small' tone='danger'>
					{item.failure}
				</Text>
			)}
		</View>
	)
}

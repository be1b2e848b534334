import Paperclip from 'lucide-react-native/icons/paperclip'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import { type ReactNode, useState } from 'react'
import { Platform, type TextInputKeyPressEvent, View } from 'react-native'

import {
	CHAT_LIMITS,
	type ThreadParams,
	sendMessage
} from '@crime-watch/contract/chat'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { DraftFile } from '@/components/ui/attachments/DraftFile'
import { IconButton } from '@/components/ui/button/IconButton'
import { Input } from '@/components/ui/field/Input'
import { ActionCard } from '@/components/ui/overlay/ActionCard'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useDesk } from '@/hooks/useDesk'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'
import { usePickFiles } from '@/hooks/usePickFiles'
import type { PickedFile } from '@/services/files/file.types'
import { enqueue } from '@/services/outbox/outbox.service'
import { counted } from '@/utils/words'

const ATTACH = 'Add a photo or document'

export function Composer({ params }: { params: ThreadParams }): ReactNode {
	const [text, setText] = useState('')
	const [file, setFile] = useState<PickedFile | null>(null)
	const [choosing, setChoosing] = useState(false)
	const { actions, picking } = usePickFiles({
		onPicked: ([picked]) => setFile(picked)
	})
	const confirm = useConfirm()
	const atKeyboard = useDesk() && Platform.OS === 'web'
	const { data: body } = sendMessage.body.safeParse({
		text,
		attachmentId: file?.id
	})
	const excess = text.trim().length - CHAT_LIMITS.text

	useLeaveGuard(!!text.trim() || !!file, () =>
		confirm({
			title: 'Discard your message?',
			message: 'It has not been sent.',
			action: 'Discard',
			cancel: 'Keep writing',
			destructive: true
		})
	)

	// Cleared first, so that nothing typed while it is being stored is lost.
	function send(): void {
		if (!body || picking) return
		setText('')
		setFile(null)
		enqueue(sendMessage, { params, body }).catch((error: unknown) => {
			setText(typed => text + typed)
			setFile(file)
			toast.error(error)
		})
	}

	function sendOnEnter(event: TextInputKeyPressEvent): void {
		const { key, shiftKey, isComposing } =
			event.nativeEvent as unknown as KeyboardEvent
		if (key !== 'Enter' || shiftKey || isComposing) return
		event.preventDefault()
		send()
	}

	return (
		<>
			{file && (
				<Card rows>
					<DraftFile file={file} onRemove={() => setFile(null)} />
				</Card>
			)}
			{excess > 0 && (
				<Text role='alert' variant='small' tone='danger'>
					This message is {counted(excess, 'character')} too long.
				</Text>
			)}
			<View className='-ml-3 flex-row items-end gap-1'>
				<IconButton
					icon={Paperclip}
					label={ATTACH}
					tone='quiet'
					disabled={picking || !!file}
					onPress={() => setChoosing(true)}
				/>
				<View className='mr-1 flex-1'>
					<Input
						multiline
						aria-label='Message'
						placeholder='Message'
						invalid={excess > 0}
						value={text}
						onChangeText={setText}
						onKeyPress={atKeyboard ? sendOnEnter : undefined}
						className='max-h-32 web:[field-sizing:content]'
					/>
				</View>
				<IconButton
					filled
					icon={SendHorizontal}
					label='Send'
					disabled={!body || picking}
					onPress={send}
				/>
			</View>
			{choosing && (
				<ActionCard
					title={ATTACH}
					actions={actions}
					onClose={() => setChoosing(false)}
				/>
			)}
		</>
	)
}

import { type ReactNode, useState } from 'react'

import { type ThreadDetail, addToThread } from '@crime-watch/contract/chat'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useWrite } from '@/hooks/useWrite'

import { NOBODY, PeoplePicker, isAnyone } from '../chat/PeoplePicker'

interface Props {
	thread: ThreadDetail
	onClose: () => void
}

export function AddPeopleSheet({ thread, onClose }: Props): ReactNode {
	const [add] = useWrite(addToThread)
	const [chosen, setChosen] = useState(NOBODY)

	async function save(): Promise<void> {
		await add({
			params: { schemeId: thread.schemeId, threadId: thread.id },
			body: chosen
		})
		onClose()
	}

	return (
		<Sheet
			title='Add people'
			scroll={false}
			onClose={onClose}
			footer={
				<>
					<Text variant='small' tone='quiet'>
						They will not see earlier messages.
					</Text>
					<Button
						label='Add to group'
						disabled={!isAnyone(chosen)}
						onPress={save}
					/>
				</>
			}
		>
			<PeoplePicker
				value={chosen}
				onChange={setChosen}
				seated={thread.memberIds}
			/>
		</Sheet>
	)
}

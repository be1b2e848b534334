import { type ReactNode, useState } from 'react'

import { createThread } from '@crime-watch/contract/chat'

import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { NOBODY, PeoplePicker, isAnyone } from './PeoplePicker'

interface Props {
	onStarted: (threadId: string) => void
	onClose: () => void
}

export function NewChatSheet({ onStarted, onClose }: Props): ReactNode {
	const { schemeId } = useScheme()
	const [start] = useWrite(createThread)
	const [chosen, setChosen] = useState(NOBODY)
	const group = chosen.everyone || chosen.memberIds.length > 1
	const form = useSchemaForm({
		schema: createThread.body.pick({ title: true }),
		defaults: { title: '' },
		guard: false,
		async onSubmit({ title }) {
			const { id } = await start({
				params: { schemeId },
				body: { ...chosen, title, kind: group ? 'group' : 'direct' }
			})
			onStarted(id)
		}
	})
	return (
		<Sheet
			title='New chat'
			scroll={false}
			onClose={onClose}
			mayClose={form.mayLeave}
			footer={
				<>
					{group && (
						<TextField
							form={form}
							name='title'
							label='Group name (optional)'
						/>
					)}
					<SubmitButton
						form={form}
						label={
							!group
								? 'Start chat'
								: chosen.everyone
									? 'Start group with everyone'
									: `Start group with ${chosen.memberIds.length} people`
						}
						disabled={!isAnyone(chosen)}
					/>
				</>
			}
		>
			<PeoplePicker value={chosen} onChange={setChosen} />
		</Sheet>
	)
}

import { type ReactNode, useState } from 'react'

import { DELETION_DAYS, requestDeletion } from '@crime-watch/contract/erasure'
import { FORMER_MEMBER } from '@crime-watch/contract/people'

import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	/** Whether there is no scheme to ask. */
	atOnce: boolean
}

function sayWhen(atOnce: boolean): string {
	return atOnce
		? 'You are in no open scheme, so your account is erased straight away.'
		: `Each of your schemes is asked to confirm. Your account is erased as soon as they all have, or after ${DELETION_DAYS} days at the latest. You can cancel until then.`
}

function PasswordSheet({
	atOnce,
	onClose
}: Props & { onClose: () => void }): ReactNode {
	const [request] = useWrite(requestDeletion)
	const form = useSchemaForm({
		schema: requestDeletion.body,
		defaults: { password: '' },
		async onSubmit(body) {
			await request({ body })
			onClose()
		}
	})
	return (
		<Sheet
			title='Delete your account?'
			onClose={onClose}
			footer={
				<SubmitButton
					form={form}
					variant='destructive'
					label={atOnce ? 'Delete now' : 'Request deletion'}
				/>
			}
		>
			<Notice tone='warning' title='Erasure cannot be undone'>
				{sayWhen(atOnce)}
			</Notice>
			<PasswordField
				form={form}
				name='password'
				label='Password'
				submits
			/>
		</Sheet>
	)
}

export function AskForDeletion({ atOnce }: Props): ReactNode {
	const [asking, setAsking] = useState(false)
	return (
		<>
			<Text>
				Your name, email address and photo are erased, and you leave
				every scheme. What you wrote for a scheme stays there, from “
				{FORMER_MEMBER}”.
			</Text>
			<Text tone='quiet'>{sayWhen(atOnce)}</Text>
			<Button
				label='Delete my account'
				variant='destructive'
				onPress={() => setAsking(true)}
			/>
			{asking && (
				<PasswordSheet
					atOnce={atOnce}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	)
}

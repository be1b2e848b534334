import { type ReactNode, useState } from 'react'

import {
	askForEmailChange,
	confirmEmailChange
} from '@crime-watch/contract/account'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useMe } from '@/hooks/useMe'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { rememberUser } from '@/services/session/session.service'

export function EmailSheet({ onClose }: { onClose: () => void }): ReactNode {
	const { badge } = useMe()
	const [sentTo, setSentTo] = useState<string | null>(null)
	const [ask] = useWrite(askForEmailChange)
	const [move] = useWrite(confirmEmailChange)
	const address = useSchemaForm({
		schema: askForEmailChange.body,
		defaults: { email: '', password: '' },
		onSubmit: async body => {
			await ask({ body })
			setSentTo(body.email)
		}
	})
	const proof = useSchemaForm({
		schema: confirmEmailChange.body,
		defaults: { code: '' },
		onSubmit: async body => {
			await rememberUser(await move({ body }))
			toast.success('Your email address is changed.')
			onClose()
		}
	})

	if (sentTo)
		return (
			<FormSheet
				key='proof'
				title='Check your email'
				form={proof}
				action='Change address'
				onClose={onClose}
			>
				<Text tone='quiet'>Enter the six digits sent to {sentTo}.</Text>
				<TextField
					form={proof}
					name='code'
					label='Six-digit code'
					kind='digits'
					submits
				/>
				<Button
					variant='quiet'
					label='Correct the address or send again'
					onPress={() => setSentTo(null)}
				/>
			</FormSheet>
		)

	return (
		<FormSheet
			key='address'
			title='Change email address'
			form={address}
			action='Send code'
			onClose={onClose}
		>
			<Text tone='quiet'>
				Nothing changes until you enter the code sent to the new
				address.
				{badge &&
					' Your badge belongs to your present address, so you may lose it.'}
			</Text>
			<TextField
				form={address}
				name='email'
				label='New email address'
				kind='email'
			/>
			<PasswordField
				form={address}
				name='password'
				label='Current password'
				submits
			/>
		</FormSheet>
	)
}

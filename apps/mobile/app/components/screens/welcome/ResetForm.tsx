import type { ReactNode } from 'react'

import { askForReset, resetPassword } from '@crime-watch/contract/account'

import { Button } from '@/components/ui/button/Button'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

import { NEW_PASSWORD_HINT } from './password-hint.data'

interface Props {
	email: string
	onDone: () => void
}

export function ResetForm({ email, onDone }: Props): ReactNode {
	const [reset] = useWrite(resetPassword)
	const [ask] = useWrite(askForReset)
	const form = useSchemaForm({
		schema: resetPassword.body,
		defaults: { email, code: '', newPassword: '' },
		guard: false,
		onSubmit: async body => {
			await reset({ body })
			toast.success('Your password is reset. Sign in with the new one.')
			onDone()
		}
	})

	async function resend(): Promise<void> {
		await ask({ body: { email } })
		toast.info('Use the code in the latest email.')
	}

	return (
		<>
			<TextField
				form={form}
				name='code'
				label='Six-digit code'
				kind='digits'
			/>
			<PasswordField
				form={form}
				name='newPassword'
				label='New password'
				hint={NEW_PASSWORD_HINT}
				isNew
				submits
			/>
			<SubmitButton form={form} label='Reset password' />
			<Button
				variant='outline'
				label='Send a new code'
				onPress={resend}
			/>
		</>
	)
}

import type { ReactNode } from 'react'

import { confirmPassword } from '@crime-watch/contract/auth'

import { PasswordField } from '@/components/ui/field/PasswordField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { checkPassword } from '@/services/session/quick-login.service'

interface Props {
	action: string
	onPassed: () => void
}

export function PasswordCheck({ action, onPassed }: Props): ReactNode {
	const form = useSchemaForm({
		schema: confirmPassword.body,
		defaults: { password: '' },
		guard: false,
		onSubmit: async ({ password }) => {
			await checkPassword(password)
			onPassed()
		}
	})
	return (
		<>
			<PasswordField
				form={form}
				name='password'
				label='Password'
				submits
			/>
			<SubmitButton form={form} label={action} />
		</>
	)
}

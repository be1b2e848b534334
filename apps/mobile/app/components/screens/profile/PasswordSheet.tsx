import type { ReactNode } from 'react'

import { changePassword } from '@crime-watch/contract/account'

import { NEW_PASSWORD_HINT } from '@/components/screens/welcome/password-hint.data'
import { Text } from '@/components/ui/Text'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'
import { keepOfflinePassword } from '@/services/session/offline-password.service'

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
	const [change] = useWrite(changePassword)
	const form = useSchemaForm({
		schema: changePassword.body,
		defaults: { password: '', newPassword: '' },
		onSubmit: async body => {
			await change({ body })
			await keepOfflinePassword(body.newPassword)
			toast.success('Your password is changed.')
			onClose()
		}
	})
	return (
		<FormSheet
			title='Change password'
			form={form}
			action='Save password'
			onClose={onClose}
		>
			<Text tone='quiet'>Your other devices will be signed out.</Text>
			<PasswordField
				form={form}
				name='password'
				label='Current password'
			/>
			<PasswordField
				form={form}
				name='newPassword'
				label='New password'
				hint={NEW_PASSWORD_HINT}
				isNew
				submits
			/>
		</FormSheet>
	)
}

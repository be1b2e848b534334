import type { ReactNode } from 'react'

import { signIn } from '@crime-watch/contract/auth'

import { PasswordField } from '@/components/ui/field/PasswordField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { enterWithPassword } from '@/services/session/entry.service'

import type { Drafting } from './draft.types'

export function SignInForm({ draft, onDraft }: Drafting): ReactNode {
	const form = useSchemaForm({
		schema: signIn.body,
		defaults: { email: draft.email, password: '' },
		guard: false,
		onSubmit: enterWithPassword
	})
	return (
		<>
			<TextField
				form={form}
				name='email'
				label='Email address'
				kind='email'
				onChangeText={email => onDraft({ email })}
				enterKeyHint='next'
				onSubmitEditing={() => form.setFocus('password')}
			/>
			<PasswordField
				form={form}
				name='password'
				label='Password'
				submits
			/>
			<SubmitButton form={form} label='Sign in' />
		</>
	)
}

import { type ReactNode, useState } from 'react'

import { TWO_STEP_NEEDED, signIn } from '@crime-watch/contract/auth'

import { Button } from '@/components/ui/button/Button'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { ApiError } from '@/services/api/api-error'
import { enterWithPassword } from '@/services/session/entry.service'

import { ForgottenPassword } from './ForgottenPassword'
import { SecondStepForm } from './SecondStepForm'
import type { Drafting } from './draft.types'

export function SignInForm({ draft, onDraft }: Drafting): ReactNode {
	const [firstStep, setFirstStep] = useState<{
		email: string
		password: string
	}>()
	const [forgotten, setForgotten] = useState(false)
	const form = useSchemaForm({
		schema: signIn.body,
		defaults: { email: draft.email, password: '' },
		guard: false,
		onSubmit: given =>
			enterWithPassword(given).catch((error: unknown) => {
				if (error instanceof ApiError && error.code === TWO_STEP_NEEDED)
					setFirstStep(given)
				else throw error
			})
	})
	if (forgotten)
		return (
			<ForgottenPassword
				draft={draft}
				onDraft={onDraft}
				onLeave={() => {
					form.reset({ email: draft.email, password: '' })
					setForgotten(false)
				}}
			/>
		)
	if (firstStep)
		return (
			<SecondStepForm
				credentials={firstStep}
				onBack={() => setFirstStep(undefined)}
			/>
		)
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
			<Button
				variant='quiet'
				label='Forgotten your password?'
				onPress={() => setForgotten(true)}
			/>
		</>
	)
}

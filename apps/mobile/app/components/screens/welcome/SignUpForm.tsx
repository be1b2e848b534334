import type { ReactNode } from 'react'

import { signUp } from '@crime-watch/contract/auth'

import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { enterWithNewAccount } from '@/services/session/entry.service'

import { NewAccountFields } from './NewAccountFields'
import type { Drafting } from './draft.types'

export function SignUpForm({ draft, onDraft }: Drafting): ReactNode {
	const form = useSchemaForm({
		schema: signUp.body,
		defaults: {
			displayName: draft.displayName,
			email: draft.email,
			password: ''
		},
		guard: false,
		onSubmit: enterWithNewAccount
	})
	return (
		<>
			<NewAccountFields form={form} onDraft={onDraft} />
			<SubmitButton form={form} label='Create account' />
		</>
	)
}

import type { ReactNode } from 'react'

import { newAccount } from '@crime-watch/contract/auth'

import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'

const schema = newAccount.pick({ email: true })

/** Asked for once many wrong codes have come from this network. */
export function AddressStep({
	email,
	onGive
}: {
	email: string
	onGive: (email: string) => void
}): ReactNode {
	const form = useSchemaForm({
		schema,
		defaults: { email },
		guard: false,
		onSubmit: values => onGive(values.email)
	})
	return (
		<>
			<TextField
				form={form}
				name='email'
				label='Email address'
				kind='email'
				submits
			/>
			<SubmitButton form={form} label='Check the code' />
		</>
	)
}

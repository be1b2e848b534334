import type { ReactNode } from 'react'
import type { FieldPath } from 'react-hook-form'
import type { z } from 'zod'

import type { newAccount } from '@crime-watch/contract/auth'

import { PasswordField } from '@/components/ui/field/PasswordField'
import { TextField } from '@/components/ui/field/TextField'

import type { SchemaForm } from '@/hooks/useSchemaForm'

import type { Drafting } from './draft.types'
import { NEW_PASSWORD_HINT } from './password-hint.data'

type Account = z.input<typeof newAccount>

interface Props<Values extends Account, Parsed> extends Pick<
	Drafting,
	'onDraft'
> {
	form: SchemaForm<Values, Parsed>
}

export function NewAccountFields<Values extends Account, Parsed>({
	form,
	onDraft
}: Props<Values, Parsed>): ReactNode {
	const field = (name: keyof Account): FieldPath<Values> =>
		name as FieldPath<Values>
	return (
		<>
			<TextField
				form={form}
				name={field('displayName')}
				label='Your name'
				kind='name'
				onChangeText={displayName => onDraft({ displayName })}
				enterKeyHint='next'
				onSubmitEditing={() => form.setFocus(field('email'))}
			/>
			<TextField
				form={form}
				name={field('email')}
				label='Email address'
				kind='email'
				onChangeText={email => onDraft({ email })}
				enterKeyHint='next'
				onSubmitEditing={() => form.setFocus(field('password'))}
			/>
			<PasswordField
				form={form}
				name={field('password')}
				label='Password'
				hint={NEW_PASSWORD_HINT}
				isNew
				submits
			/>
		</>
	)
}

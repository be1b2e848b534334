import type { ReactNode } from 'react'

import { newAccount } from '@crime-watch/contract/auth'
import { inviteCode } from '@crime-watch/contract/invites'

import { NewAccountFields } from '@/components/screens/welcome/NewAccountFields'
import type { Drafting } from '@/components/screens/welcome/draft.types'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { openLater } from '@/navigation/open-screen'
import { enterWithCode } from '@/services/session/entry.service'

import { CODE_FIELD } from './code-field.data'

interface Props extends Drafting {
	/** From an emailed link, showing that the mailbox is theirs. */
	proof?: string
	onSignIn: () => void
}

const schema = newAccount.extend({ code: inviteCode })

/** Joins a scheme and creates the account in one step. */
export function NewcomerForm({
	draft,
	onDraft,
	proof,
	onSignIn
}: Props): ReactNode {
	const form = useSchemaForm({
		schema,
		defaults: { ...draft, password: '' },
		guard: false,
		onSubmit: values => {
			openLater(null)
			return enterWithCode({ ...values, proof })
		}
	})

	function signInFirst(): void {
		openLater({
			name: 'EnterCode',
			params: { code: draft.code || undefined, proof }
		})
		onSignIn()
	}

	return (
		<>
			<TextField
				form={form}
				name='code'
				{...CODE_FIELD}
				onChangeText={code => onDraft({ code })}
				enterKeyHint='next'
				onSubmitEditing={() => form.setFocus('displayName')}
			/>
			<NewAccountFields form={form} onDraft={onDraft} />
			<SubmitButton form={form} label='Join scheme' />
			<Button
				variant='quiet'
				label='I already have an account'
				onPress={signInFirst}
			/>
		</>
	)
}

import type { ReactNode } from 'react'

import { redeemInvite } from '@crime-watch/contract/invites'

import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useStack } from '@/hooks/useStack'
import { enterWithCode } from '@/services/session/entry.service'

import { CODE_FIELD } from './code-field.data'

interface Props {
	code: string
	proof?: string
}

const schema = redeemInvite.body.pick({ code: true })

/** Joins a scheme with the account that is signed in. */
export function MemberForm({ code, proof }: Props): ReactNode {
	const stack = useStack()
	const form = useSchemaForm({
		schema,
		defaults: { code },
		guard: false,
		onSubmit: async values => {
			await enterWithCode({ ...values, proof })
			toast.success('You have joined the scheme.')
			stack.popToTop()
		}
	})
	return (
		<>
			<TextField form={form} name='code' {...CODE_FIELD} submits />
			<SubmitButton form={form} label='Join scheme' />
		</>
	)
}

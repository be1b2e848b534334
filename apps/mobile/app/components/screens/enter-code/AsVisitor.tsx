import { type ReactNode, useEffect, useState } from 'react'

import { newAccount } from '@crime-watch/contract/auth'
import type {
	CodePreview,
	HeldCode,
	Invitation
} from '@crime-watch/contract/invite-replies'

import { NewAccountFields } from '@/components/screens/welcome/NewAccountFields'
import { SignInForm } from '@/components/screens/welcome/SignInForm'
import type { Drafting } from '@/components/screens/welcome/draft.types'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { openLater } from '@/navigation/open-screen'
import { enterWithCode } from '@/services/session/entry.service'

import { joinLabel, sayJoined } from './say-joined'

interface Props extends Drafting {
	held: HeldCode
	preview: CodePreview
	/** The same email's other invitations, to accept with it. */
	also: Invitation[]
}

/** Makes an account and joins in one step, or signs in and comes back to the invitation. */
export function AsVisitor({
	held: { code, proof },
	preview,
	also,
	draft,
	onDraft
}: Props): ReactNode {
	const { invitee, emailHint } = preview
	const [signingIn, setSigningIn] = useState(invitee?.hasAccount ?? false)
	const email = invitee?.email ?? draft.email
	const form = useSchemaForm({
		schema: newAccount,
		defaults: {
			email,
			displayName: draft.displayName || (invitee?.name ?? ''),
			password: ''
		},
		guard: false,
		async onSubmit(values) {
			openLater(null)
			const alsoIds = also.map(({ id }) => id)
			const others = await enterWithCode({
				...values,
				code,
				proof,
				alsoIds
			})
			if (also.length > 0) sayJoined([preview, ...also], others)
		}
	})

	useEffect(() => {
		if (signingIn) openLater({ name: 'EnterCode', params: { code, proof } })
	}, [signingIn, code, proof])

	return (
		<>
			<Text tone='quiet'>
				{signingIn
					? 'Sign in to accept'
					: 'Set up your account to accept'}
				{invitee
					? '.'
					: `, with the address that was invited: ${emailHint}`}
			</Text>
			{signingIn ? (
				<SignInForm draft={{ ...draft, email }} onDraft={onDraft} />
			) : (
				<>
					<NewAccountFields form={form} onDraft={onDraft} />
					<SubmitButton
						form={form}
						label={joinLabel(also.length + 1)}
					/>
				</>
			)}
			{!invitee && (
				<Button
					variant='quiet'
					label={
						signingIn
							? 'I am new to Crime Watch'
							: 'I already have an account'
					}
					onPress={() => setSigningIn(!signingIn)}
				/>
			)}
		</>
	)
}

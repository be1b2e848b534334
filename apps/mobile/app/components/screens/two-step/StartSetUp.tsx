import type { ReactNode } from 'react'

import {
	type AuthenticatorKey,
	startTwoStep
} from '@crime-watch/contract/two-step'

import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	onIssued: (issued: AuthenticatorKey) => void
}

export function StartSetUp({ onIssued }: Props): ReactNode {
	const [start] = useWrite(startTwoStep)
	const whyNotOffline = useNeedsConnection()
	const form = useSchemaForm({
		schema: startTwoStep.body,
		defaults: { password: '' },
		guard: false,
		onSubmit: async body => onIssued(await start({ body }))
	})
	return (
		<>
			<Notice title='Two-step sign-in is off'>
				Turn it on, and someone who learns your password still cannot
				sign in as you.
			</Notice>
			<Text tone='quiet'>
				You will need an authenticator app, such as Microsoft
				Authenticator or Google Authenticator. It gives you a code to
				enter each time you sign in.
			</Text>
			<PasswordField
				form={form}
				name='password'
				label='Password'
				hint='To confirm that it is you.'
				submits
			/>
			<SubmitButton
				form={form}
				label='Start set-up'
				whyNot={whyNotOffline}
			/>
		</>
	)
}

import { type ReactNode, useState } from 'react'
import { z } from 'zod'

import { twoStepCode } from '@crime-watch/contract/auth'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { enterWithPassword } from '@/services/session/entry.service'

const secondStep = z.object({ twoStepCode })

const WAYS = {
	app: {
		ask: 'Enter the code from your authenticator app',
		label: 'Six-digit code',
		kind: 'digits',
		instead: 'Use a recovery code',
		other: 'recovery'
	},
	recovery: {
		ask: 'Enter one of the recovery codes that you kept',
		label: 'Recovery code',
		kind: 'code',
		instead: 'Use your authenticator app',
		other: 'app'
	}
} as const

interface Props {
	credentials: { email: string; password: string }
	onBack: () => void
}

export function SecondStepForm({ credentials, onBack }: Props): ReactNode {
	const [way, setWay] = useState<keyof typeof WAYS>('app')
	const { ask, label, kind, instead, other } = WAYS[way]
	const form = useSchemaForm({
		schema: secondStep,
		defaults: { twoStepCode: '' },
		guard: false,
		onSubmit: code => enterWithPassword({ ...credentials, ...code })
	})

	function changeWay(): void {
		form.reset()
		setWay(other)
	}

	return (
		<>
			<Text>
				{ask} for {credentials.email}.
			</Text>
			<TextField
				key={way}
				form={form}
				name='twoStepCode'
				label={label}
				kind={kind}
				autoFocus
				submits
			/>
			<SubmitButton form={form} label='Sign in' />
			<Button variant='outline' label={instead} onPress={changeWay} />
			<Button variant='quiet' label='Back' onPress={onBack} />
		</>
	)
}

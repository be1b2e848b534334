import type { ReactNode } from 'react'

import {
	type AuthenticatorKey,
	confirmTwoStep
} from '@crime-watch/contract/two-step'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { QrCode } from '@/components/ui/QrCode'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { CopyButtons } from '@/components/ui/button/CopyButtons'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

interface Props {
	issued: AuthenticatorKey
	onConfirmed: (recoveryCodes: string[]) => void
}

export function AddToApp({
	issued: { key, uri },
	onConfirmed
}: Props): ReactNode {
	const [confirm] = useWrite(confirmTwoStep)
	const whyNotOffline = useNeedsConnection()
	const form = useSchemaForm({
		schema: confirmTwoStep.body,
		defaults: { code: '' },
		guard: false,
		onSubmit: async body =>
			onConfirmed((await confirm({ body })).recoveryCodes)
	})
	return (
		<Page
			title='Two-step sign-in'
			footer={
				<SubmitButton
					form={form}
					label='Turn on'
					whyNot={whyNotOffline}
				/>
			}
		>
			<Section title='1. Open your authenticator app'>
				<Card className='items-center'>
					<QrCode
						value={uri}
						label='QR code for your authenticator app'
						size={160}
					/>
					<Text variant='small' tone='quiet' className='text-center'>
						Scan this with it, or enter the key.
					</Text>
					<Text
						testID='two-step-key'
						variant='strong'
						selectable
						className='text-center tracking-widest'
					>
						{key.match(/.{4}/g)?.join(' ')}
					</Text>
					<CopyButtons what='key' text={key} />
				</Card>
			</Section>
			<Section title='2. Enter the code that it shows'>
				<TextField
					form={form}
					name='code'
					label='Six-digit code'
					hint='Turning on signs out your other devices.'
					kind='digits'
					submits
				/>
			</Section>
		</Page>
	)
}

import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { askForReset } from '@crime-watch/contract/account'

import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useWrite } from '@/hooks/useWrite'

import { ResetForm } from './ResetForm'
import type { Drafting } from './draft.types'

interface Props extends Drafting {
	onLeave: () => void
}

export function ForgottenPassword({
	draft,
	onDraft,
	onLeave
}: Props): ReactNode {
	const [sentTo, setSentTo] = useState<string | null>(null)
	const [ask] = useWrite(askForReset)
	const form = useSchemaForm({
		schema: askForReset.body,
		defaults: { email: draft.email },
		guard: false,
		onSubmit: async body => {
			await ask({ body })
			setSentTo(body.email)
		}
	})
	return (
		<Section
			title='Reset your password'
			hint={
				sentTo
					? `If ${sentTo} has an account, a code is on its way there.`
					: 'Enter your address to get a code by email.'
			}
		>
			<View className='gap-4'>
				{sentTo ? (
					<ResetForm email={sentTo} onDone={onLeave} />
				) : (
					<>
						<TextField
							form={form}
							name='email'
							label='Email address'
							kind='email'
							onChangeText={email => onDraft({ email })}
							submits
						/>
						<SubmitButton form={form} label='Send code' />
					</>
				)}
				<Button
					variant='quiet'
					label='Back to sign in'
					onPress={onLeave}
				/>
			</View>
		</Section>
	)
}

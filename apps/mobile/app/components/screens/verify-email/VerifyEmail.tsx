import type { ReactNode } from 'react'

import {
	SIGN_IN_LIMITS,
	sendVerification,
	verifyEmail
} from '@crime-watch/contract/auth'
import { getHealth } from '@crime-watch/contract/server'

import { EntryPage } from '@/components/layout/EntryPage'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { toast } from '@/components/ui/toast'

import { useMe } from '@/hooks/useMe'
import { useRead } from '@/hooks/useRead'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useSession } from '@/hooks/useSession'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { rememberUser } from '@/services/session/session.service'

export function VerifyEmail({
	navigation
}: ScreenProps<'VerifyEmail'>): ReactNode {
	const { email } = useMe()
	const { status, finishStep } = useSession()
	const { data: server } = useRead(getHealth)
	const [verify] = useWrite(verifyEmail)
	const [sendAgain] = useWrite(sendVerification)

	function moveOn(): void {
		if (status === 'setup') finishStep('verifyEmail')
		else navigation.goBack()
	}

	const form = useSchemaForm({
		schema: verifyEmail.body,
		defaults: { code: '' },
		guard: false,
		onSubmit: async body => {
			const { user } = await verify({ body })
			await rememberUser(user)
			toast.success('Your email address is verified.')
			moveOn()
		}
	})

	async function resend(): Promise<void> {
		await sendAgain()
		toast.success('A new code is on its way.')
	}

	return (
		<EntryPage
			title='Check your email'
			intro={`Enter the six digits sent to ${email}.`}
		>
			{server?.private && (
				<Notice title='Look in the terminal'>
					This server is private, so it prints the code in the
					terminal where it runs.
				</Notice>
			)}
			{server && !server.private && !server.sendsMail && (
				<Notice
					tone='warning'
					title='This server does not send email yet'
				>
					Ask the person who runs it for your code.
				</Notice>
			)}
			<TextField
				form={form}
				name='code'
				label='Six-digit code'
				hint={`A code lasts ${SIGN_IN_LIMITS.emailCodeMinutes} minutes.`}
				kind='digits'
				submits
			/>
			<SubmitButton form={form} label='Verify' />
			<Button
				variant='outline'
				label='Send a new code'
				onPress={resend}
			/>
			<Button variant='quiet' label='Do this later' onPress={moveOn} />
		</EntryPage>
	)
}

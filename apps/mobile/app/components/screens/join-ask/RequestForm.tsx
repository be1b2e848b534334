import type { ReactNode } from 'react'

import { askForAccess } from '@crime-watch/contract/directory'
import { askToJoin } from '@crime-watch/contract/joining'
import { isOfficial } from '@crime-watch/contract/people'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useMe } from '@/hooks/useMe'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

export function RequestForm({ token }: { token: string }): ReactNode {
	const stack = useStack()
	const { displayName, email, emailVerified, premises, badge } = useMe()
	const [ask] = useWrite(askToJoin)
	const [askAsOfficer] = useWrite(askForAccess)
	const form = useSchemaForm({
		schema: askToJoin.body,
		defaults: { premises: premises ?? '' },
		guard: false,
		onSubmit: body => ask({ params: { token }, body })
	})

	return (
		<>
			<Card>
				<Detail label='Your name' value={displayName} />
				<Detail label='Your email address' value={email} />
			</Card>
			{isOfficial(badge) && (
				<Notice
					title='Here as an officer?'
					action={{
						label: 'Ask for access as an Authority',
						onPress: () => askAsOfficer({ body: { token } })
					}}
				>
					The Coordinator will see your name, email address and badge.
				</Notice>
			)}
			{emailVerified ? (
				<>
					<TextField
						form={form}
						name='premises'
						label='Your premises'
						hint='Where you work. The scheme’s managers will see this with your name and email address.'
						submits
					/>
					<SubmitButton form={form} label='Ask to join' />
				</>
			) : (
				<>
					<Notice tone='warning'>
						Before you can ask, the scheme needs to know that this
						address is yours.
					</Notice>
					<Button
						label='Verify your email address'
						onPress={() => stack.navigate('VerifyEmail')}
					/>
				</>
			)}
		</>
	)
}

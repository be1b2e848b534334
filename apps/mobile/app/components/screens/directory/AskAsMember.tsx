import type { ReactNode } from 'react'

import {
	type ListedScheme,
	askListedScheme
} from '@crime-watch/contract/directory'

import { Notice } from '@/components/ui/Notice'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useMe } from '@/hooks/useMe'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useStack } from '@/hooks/useStack'
import { callApi } from '@/services/api/call-api.service'

interface Props {
	scheme: ListedScheme
	onClose: () => void
}

export function AskAsMember({ scheme, onClose }: Props): ReactNode {
	const stack = useStack()
	const { premises, emailVerified } = useMe()
	const form = useSchemaForm({
		schema: askListedScheme.body,
		defaults: { premises: premises ?? '' },
		async onSubmit(body) {
			await callApi(askListedScheme, {
				params: { schemeId: scheme.id },
				body
			})
			toast.success(`You have asked ${scheme.name}.`)
			onClose()
		}
	})

	function verify(): void {
		onClose()
		stack.navigate('VerifyEmail')
	}

	return (
		<FormSheet
			title={`Join ${scheme.name}`}
			form={form}
			action='Ask to join'
			onClose={onClose}
		>
			{!emailVerified && (
				<Notice
					tone='warning'
					action={{
						label: 'Verify your email address',
						onPress: verify
					}}
				>
					Before you can ask, the scheme needs to know that your
					address is yours.
				</Notice>
			)}
			<TextField
				form={form}
				name='premises'
				label='Your premises'
				hint='Where you work. The scheme’s managers will see this with your name and email address.'
				submits
			/>
		</FormSheet>
	)
}

import type { ReactNode } from 'react'
import type { z } from 'zod'

import { bothSteps } from '@crime-watch/contract/two-step'

import { Text } from '@/components/ui/Text'
import { PasswordField } from '@/components/ui/field/PasswordField'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'

interface Props {
	title: string
	consequence: string
	action: string
	destructive?: boolean
	onSubmit: (body: z.output<typeof bothSteps>) => Promise<void>
	onClose: () => void
}

export function BothStepsSheet({
	consequence,
	onSubmit,
	...sheet
}: Props): ReactNode {
	const form = useSchemaForm({
		schema: bothSteps,
		defaults: { password: '', code: '' },
		guard: false,
		onSubmit
	})
	return (
		<FormSheet form={form} {...sheet}>
			<Text tone='quiet'>{consequence}</Text>
			<PasswordField form={form} name='password' label='Password' />
			<TextField
				form={form}
				name='code'
				label='Code'
				hint='From your authenticator app, or a recovery code.'
				kind='code'
				submits
			/>
		</FormSheet>
	)
}

import type { ReactNode } from 'react'

import { askToLink } from '@crime-watch/contract/links'

import { SwitchField } from '@/components/ui/field/SwitchField'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { linkForm } from '@/schemas/network.schema'
import { callApi } from '@/services/api/call-api.service'

import { DIRECTIONS, type Direction } from './directions.data'

interface Props {
	slug: string
	onClose: () => void
}

export function AskToLink({ slug, onClose }: Props): ReactNode {
	const { schemeId } = useScheme()
	const form = useSchemaForm({
		schema: linkForm,
		defaults: { slug, sends: true, receives: true },
		async onSubmit(body) {
			const { status, other } = await callApi(askToLink, {
				params: { schemeId },
				body
			})
			toast.success(
				status === 'active'
					? `You are now linked with ${other.name}.`
					: `${other.name} has been asked.`
			)
			onClose()
		}
	})
	return (
		<FormSheet
			title='Ask to link'
			form={form}
			action='Send the request'
			onClose={onClose}
		>
			<TextField
				form={form}
				name='slug'
				kind='exact'
				label='Their web address'
				hint='Such as riverside-shops. Their Coordinator will see your name.'
			/>
			{(Object.keys(DIRECTIONS) as Direction[]).map(name => (
				<SwitchField
					key={name}
					form={form}
					name={name}
					label={DIRECTIONS[name].label}
					hint={DIRECTIONS[name].hint}
				/>
			))}
		</FormSheet>
	)
}

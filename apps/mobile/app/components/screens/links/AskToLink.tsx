import type { ReactNode } from 'react'

import { askToLink } from '@crime-watch/contract/links'

import { Text } from '@/components/ui/Text'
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
	/** Given for a scheme picked from the directory. */
	name?: string
	onClose: () => void
}

export function AskToLink({ slug, name, onClose }: Props): ReactNode {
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
			title={name ? `Ask ${name} to link` : 'Ask to link'}
			form={form}
			action='Send the request'
			onClose={onClose}
		>
			{!name && (
				<TextField
					form={form}
					name='slug'
					kind='exact'
					label='Their web address'
					hint='Such as riverside-shops. Their Coordinator can give it to you.'
				/>
			)}
			{(Object.keys(DIRECTIONS) as Direction[]).map(direction => (
				<SwitchField
					key={direction}
					form={form}
					name={direction}
					label={DIRECTIONS[direction].label}
					hint={DIRECTIONS[direction].hint}
				/>
			))}
			<Text variant='small' tone='quiet'>
				Their Coordinator will see your name. Nothing is shared until
				they accept.
			</Text>
		</FormSheet>
	)
}

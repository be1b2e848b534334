import type { ReactNode } from 'react'

import {
	type EntrySharing,
	shareEntry
} from '@crime-watch/contract/gallery-sharing'
import type { Params } from '@crime-watch/contract/route'

import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/field/TextField'
import { TickListField } from '@/components/ui/field/TickListField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'
import { toast } from '@/components/ui/toast'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

interface Props extends Pick<EntrySharing, 'offered'> {
	params: Params<typeof shareEntry>
	onClose: () => void
}

export function ShareSheet({ params, offered, onClose }: Props): ReactNode {
	const form = useSchemaForm({
		schema: shareEntry.body,
		defaults: { schemeIds: [], reason: '' },
		async onSubmit(body) {
			await callApi(shareEntry, { params, body })
			toast.success(
				`Shared with ${counted(body.schemeIds.length, 'scheme')}.`
			)
			onClose()
		}
	})
	return (
		<FormSheet
			title='Share this entry'
			form={form}
			action='Share entry'
			onClose={onClose}
		>
			<Text variant='small' tone='quiet'>
				All their members will see its name, photos, reason, venues and
				dates, but not your incidents or who added it.
			</Text>
			<TickListField
				form={form}
				name='schemeIds'
				label='Share with'
				tickAll={false}
				options={offered.map(({ id, name, verified }) => ({
					value: id,
					label: name,
					hint: verified ? undefined : 'Not verified'
				}))}
			/>
			<TextField
				form={form}
				name='reason'
				kind='prose'
				label='Why do they need it?'
				hint='Kept with your name, for this scheme’s approvers only.'
			/>
		</FormSheet>
	)
}

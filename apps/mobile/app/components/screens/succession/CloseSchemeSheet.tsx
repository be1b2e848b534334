import type { ReactNode } from 'react'

import {
	KEPT_AFTER_CLOSING_DAYS,
	closeScheme
} from '@crime-watch/contract/schemes'

import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

export function CloseSchemeSheet({
	onClose
}: {
	onClose: () => void
}): ReactNode {
	const { schemeId, scheme } = useScheme()
	const [close] = useWrite(closeScheme)
	const form = useSchemaForm({
		schema: closeScheme.body,
		defaults: { reason: '' },
		onSubmit: body => close({ params: { schemeId }, body })
	})
	return (
		<FormSheet
			title={`Close ${scheme.name}?`}
			onClose={onClose}
			form={form}
			action='Close scheme'
			destructive
		>
			<Notice tone='warning' title='Everyone loses access at once'>
				After {KEPT_AFTER_CLOSING_DAYS} days its posts, chats, gallery,
				incidents and files are erased for good. Until then a
				Coordinator can reopen it from Home.
			</Notice>
			<Text tone='quiet'>
				Export any reports that you need first. If only you are leaving,
				hand over instead.
			</Text>
			<TextField
				form={form}
				name='reason'
				label='Message to members (optional)'
				kind='prose'
				className='min-h-24'
			/>
		</FormSheet>
	)
}

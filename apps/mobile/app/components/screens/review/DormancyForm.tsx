import type { ReactNode } from 'react'

import { REVIEW_LIMITS, setDormancy } from '@crime-watch/contract/reviews'

import { Text } from '@/components/ui/Text'
import { TextField } from '@/components/ui/field/TextField'
import { FormSheet } from '@/components/ui/overlay/FormSheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

const SUGGESTED_DAYS = 90

interface Props {
	days: number | null
	onClose: () => void
}

export function DormancyForm({ days, onClose }: Props): ReactNode {
	const { schemeId } = useScheme()
	const form = useSchemaForm({
		schema: setDormancy.body,
		defaults: { suspendAfterDays: days ?? SUGGESTED_DAYS },
		async onSubmit(body) {
			await callApi(setDormancy, { params: { schemeId }, body })
			onClose()
		}
	})
	return (
		<FormSheet
			title='Suspend unseen members'
			form={form}
			action={days ? 'Save' : 'Turn on'}
			onClose={onClose}
		>
			<Text tone='quiet'>
				They are emailed {REVIEW_LIMITS.warningDays} days before, and
				only need to open the app to stay. Coordinators are never
				suspended this way.
			</Text>
			<TextField
				form={form}
				name='suspendAfterDays'
				kind='number'
				label='Days unseen'
				hint={`From ${REVIEW_LIMITS.unseenDays.least} to ${REVIEW_LIMITS.unseenDays.most}.`}
			/>
		</FormSheet>
	)
}

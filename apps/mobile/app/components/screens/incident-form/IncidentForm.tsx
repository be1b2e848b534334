import PhoneCall from 'lucide-react-native/icons/phone-call'
import { type ReactNode, useState } from 'react'

import {
	CATEGORY_LABELS,
	INCIDENT_LIMITS,
	reportIncident
} from '@crime-watch/contract/incidents'
import { londonDay } from '@crime-watch/contract/london'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { AttachmentsField } from '@/components/ui/field/AttachmentsField'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateTimeField } from '@/components/ui/field/DateTimeField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import type { ScreenProps } from '@/navigation/navigation.types'
import { incidentSchema } from '@/schemas/incident.schema'
import { enqueue } from '@/services/outbox/outbox.service'
import { optionsFrom } from '@/utils/options'

import { VenueField } from '../premises/VenueField'
import { EntryLinkField } from './EntryLinkField'

const CATEGORIES = optionsFrom(CATEGORY_LABELS)

export function IncidentForm({
	navigation,
	route
}: ScreenProps<'IncidentForm'>): ReactNode {
	const { schemeId } = route.params
	const [openedAt] = useState(() => new Date().toISOString())
	const form = useSchemaForm({
		schema: incidentSchema,
		defaults: {
			occurredAt: openedAt,
			venue: '',
			description: '',
			photoIds: [],
			galleryEntryId: null
		},
		onSubmit: async body => {
			await enqueue(reportIncident, { params: { schemeId }, body })
			navigation.goBack()
		}
	})
	return (
		<Page
			title='Report an incident'
			footer={<SubmitButton form={form} label='Send report' />}
		>
			<Notice
				tone='warning'
				icon={PhoneCall}
				title='In an emergency, call 999'
			>
				This goes to your scheme. It is not a report to the police: for
				that, call 101.
			</Notice>
			<DateTimeField
				form={form}
				name='occurredAt'
				label='When'
				latest={londonDay(openedAt)}
			/>
			<VenueField form={form} name='venue' label='Venue' />
			<ChoiceField
				dropDown
				form={form}
				name='category'
				label='Category'
				options={CATEGORIES}
			/>
			<TextField
				form={form}
				name='description'
				label='What happened'
				hint='Every member can read this. Keep to what you saw.'
				kind='prose'
			/>
			<AttachmentsField
				form={form}
				name='photoIds'
				label='Photos (optional)'
				most={INCIDENT_LIMITS.photos}
				imagesOnly
			/>
			<EntryLinkField
				onChange={entryId =>
					form.setValue('galleryEntryId', entryId, {
						shouldDirty: true
					})
				}
			/>
		</Page>
	)
}

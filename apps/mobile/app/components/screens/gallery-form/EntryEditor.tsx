import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import {
	GALLERY_LIMITS,
	type OpenedEntry,
	whyNotEditEntry
} from '@crime-watch/contract/gallery'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { AttachmentsField } from '@/components/ui/field/AttachmentsField'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateField } from '@/components/ui/field/DateField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { optionsFrom } from '@/utils/options'

import { KIND_LABELS } from '../gallery/describe-entry'
import { VenuesField } from './VenuesField'
import { useEntryForm } from './useEntryForm'

const KINDS = optionsFrom(KIND_LABELS, {
	ban: 'Not to be let in.',
	interest: 'Someone to look out for, who is not banned.'
})

export function EntryEditor({ entry }: { entry?: OpenedEntry }): ReactNode {
	const { holder, may, whyNot } = useScheme()
	const offline = useNeedsConnection()
	const form = useEntryForm(entry)
	const isBan = useWatch({ control: form.control, name: 'kind' }) === 'ban'
	const proposing = !entry && !may('approveGallery')
	const refusal = entry
		? whyNotEditEntry(holder, entry)
		: whyNot('proposeGallery')

	return (
		<Page
			title={entry ? 'Edit entry' : 'New entry'}
			footer={
				<SubmitButton
					form={form}
					label={proposing ? 'Send for approval' : 'Save entry'}
					whyNot={refusal ?? offline}
				/>
			}
		>
			{proposing && (
				<Notice>
					Other members will not see this until it has been approved.
				</Notice>
			)}
			<ChoiceField form={form} name='kind' label='Type' options={KINDS} />
			<TextField
				form={form}
				name='name'
				label='Name'
				hint='If you do not know it, give a short description.'
				kind='words'
				autoCorrect={false}
				autoComplete='off'
			/>
			<TextField
				form={form}
				name='alias'
				label='Alias (optional)'
				kind='words'
				autoCorrect={false}
				autoComplete='off'
			/>
			<AttachmentsField
				form={form}
				name='photoIds'
				label='Photos'
				hint='The first is shown in the grid. Leave other people out.'
				most={GALLERY_LIMITS.photos}
				imagesOnly
				existing={entry?.photos}
			/>
			<TextField
				form={form}
				name='reason'
				label='Reason'
				hint='Keep to facts. The person has a right to ask what is held about them.'
				kind='prose'
			/>
			{isBan && <VenuesField form={form} />}
			<DateField form={form} name='banStart' label='First day' />
			<DateField
				form={form}
				name='banEnd'
				label={isBan ? 'Last day (optional)' : 'Last day'}
				hint='The entry expires at the end of this day.'
			/>
		</Page>
	)
}

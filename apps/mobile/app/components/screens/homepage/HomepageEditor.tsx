import Eye from 'lucide-react-native/icons/eye'
import { type ReactNode, useState } from 'react'

import { attachmentIds } from '@crime-watch/contract/attachments'
import {
	type Homepage,
	MOST_NOTICES,
	saveHomepage
} from '@crime-watch/contract/homepage'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { AttachmentsField } from '@/components/ui/field/AttachmentsField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'
import { TextListField } from '@/components/ui/field/TextListField'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useEditVersion } from '@/hooks/useEditVersion'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { uploadPicked } from '@/services/files/upload.service'

import { HomepagePreview } from './HomepagePreview'

const DRAFT = saveHomepage.body.extend({ logoId: attachmentIds(1) })

export function HomepageEditor({ page }: { page: Homepage }): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const stack = useStack()
	const offline = useNeedsConnection()
	const [save] = useWrite(saveHomepage)
	const version = useEditVersion(page.version)
	const [previewing, setPreviewing] = useState(false)
	const { headline, about, contactLine } = page
	const existing = page.logo ? [page.logo] : []
	const form = useSchemaForm({
		schema: DRAFT,
		defaults: {
			headline,
			about,
			contactLine,
			notices: page.notices,
			logoId: existing.map(logo => logo.id)
		},
		onSubmit: async draft => {
			const body = await uploadPicked(draft, schemeId)
			await save({
				params: { schemeId },
				body: {
					...body,
					logoId: body.logoId[0] ?? null,
					version: version()
				}
			})
			stack.goBack()
		}
	})

	return (
		<Page
			title='Edit the page'
			actions={
				<Button
					label='Preview'
					variant='quiet'
					icon={Eye}
					onPress={() => setPreviewing(true)}
				/>
			}
			footer={
				<SubmitButton
					form={form}
					label={page.published ? 'Save and publish' : 'Save draft'}
					whyNot={whyNot('runScheme') ?? offline}
				/>
			}
		>
			<Notice>
				Anyone can read a published page. Never name or picture a banned
				person or a suspect.
			</Notice>
			<AttachmentsField
				form={form}
				name='logoId'
				label='Logo (optional)'
				most={1}
				imagesOnly
				existing={existing}
			/>
			<TextField form={form} name='headline' label='Headline' />
			<TextField
				form={form}
				name='about'
				label='About the scheme'
				kind='prose'
			/>
			<TextField
				form={form}
				name='contactLine'
				label='Contact line'
				hint='Such as an email address or a phone number for the scheme.'
			/>
			<TextListField
				form={form}
				name='notices'
				label='Notice'
				add='Add a public notice'
				most={MOST_NOTICES}
				kind='prose'
				className='min-h-24'
			/>
			{previewing && (
				<Sheet title='Preview' onClose={() => setPreviewing(false)}>
					<HomepagePreview
						page={{ ...form.getValues(), joinUrl: page.joinUrl }}
						logoId={form.getValues('logoId')?.[0]}
					/>
				</Sheet>
			)}
		</Page>
	)
}

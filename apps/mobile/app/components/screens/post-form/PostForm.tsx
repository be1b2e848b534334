import type { ReactNode } from 'react'

import { POST_LIMITS, createPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { AttachmentsField } from '@/components/ui/field/AttachmentsField'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'
import { enqueue } from '@/services/outbox/outbox.service'

export function PostForm({ navigation }: ScreenProps<'PostForm'>): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const form = useSchemaForm({
		schema: createPost.body,
		defaults: {
			title: '',
			body: '',
			priority: 'normal',
			attachmentIds: []
		},
		onSubmit: async post => {
			await enqueue(createPost, { params: { schemeId }, body: post })
			navigation.goBack()
		}
	})
	return (
		<Page
			title='New post'
			footer={<SubmitButton form={form} label='Post' />}
		>
			<TextField form={form} name='title' label='Title' />
			<TextField form={form} name='body' label='Message' kind='prose' />
			<AttachmentsField
				form={form}
				name='attachmentIds'
				label='Attachments'
				most={POST_LIMITS.attachments}
			/>
			<ChoiceField
				form={form}
				name='priority'
				label='Priority'
				options={[
					{ value: 'normal', label: 'Normal' },
					{
						value: 'urgent',
						label: 'Urgent',
						hint: 'For something that members must know now.',
						whyNot: whyNot('postUrgent')
					}
				]}
			/>
		</Page>
	)
}

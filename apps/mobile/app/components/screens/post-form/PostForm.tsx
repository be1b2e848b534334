import { createId } from '@paralleldrive/cuid2'
import { type ReactNode, useState } from 'react'

import { createPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { TextField } from '@/components/ui/field/TextField'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'

export function PostForm({ navigation }: ScreenProps<'PostForm'>): ReactNode {
	const { schemeId, whyNot } = useScheme()
	const [publish] = useWrite(createPost)
	const [clientId] = useState(createId)
	const form = useSchemaForm({
		schema: createPost.body,
		defaults: { title: '', body: '', priority: 'normal' },
		onSubmit: async post => {
			await publish({ params: { schemeId }, body: { ...post, clientId } })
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

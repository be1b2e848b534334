import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { getReach } from '@crime-watch/contract/post-sharing'
import { createPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useRead } from '@/hooks/useRead'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'
import { enqueue } from '@/services/outbox/outbox.service'
import { counted } from '@/utils/words'

import { PostFields } from './PostFields'
import { BLANK_POST, audienceOptions, priorityOptions } from './post-options'

export function PostForm({ navigation }: ScreenProps<'PostForm'>): ReactNode {
	const standing = useScheme()
	const params = { schemeId: standing.schemeId }
	const reach = useRead(getReach, { params }).data
	const form = useSchemaForm({
		schema: createPost.body,
		defaults: { ...BLANK_POST, audience: 'scheme' },
		onSubmit: async body => {
			await enqueue(createPost, { params, body })
			navigation.goBack()
		}
	})
	const audience =
		useWatch({ control: form.control, name: 'audience' }) ?? 'scheme'
	const others = audience === 'scheme' ? 0 : reach?.[audience]
	return (
		<Page
			title='New post'
			footer={
				<SubmitButton
					form={form}
					label={
						others
							? `Post to ${counted(others + 1, 'scheme')}`
							: 'Post'
					}
				/>
			}
		>
			<PostFields form={form} />
			<ChoiceField
				form={form}
				name='priority'
				label='Priority'
				options={priorityOptions(standing.whyNot('postUrgent'))}
			/>
			<ChoiceField
				form={form}
				name='audience'
				label='Audience'
				options={audienceOptions(standing, reach)}
			/>
			{audience !== 'scheme' && (
				<Notice>
					Other schemes will see the post, its attachments, your name
					and badge, and this scheme’s name and town. They cannot
					comment, or read your scheme’s comments.
				</Notice>
			)}
		</Page>
	)
}

import type { ReactNode } from 'react'

import { type OpenPost, editPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Notice } from '@/components/ui/Notice'
import { SubmitButton } from '@/components/ui/field/SubmitButton'

import { useEditVersion } from '@/hooks/useEditVersion'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { uploadPicked } from '@/services/files/upload.service'
import { counted } from '@/utils/words'

import { PostFields } from './PostFields'

export function EditPostForm({ post }: { post: OpenPost }): ReactNode {
	const {
		id: postId,
		viaSchemeId: schemeId,
		title,
		body,
		attachmentIds
	} = post
	const stack = useStack()
	const [edit] = useWrite(editPost)
	const seenVersion = useEditVersion(post.version)
	const offline = useNeedsConnection()
	const schemes = post.spread?.schemes ?? 1
	const form = useSchemaForm({
		schema: editPost.body,
		defaults: { title, body, attachmentIds },
		onSubmit: async values => {
			const uploaded = await uploadPicked(values, schemeId)
			await edit({
				params: { schemeId, postId },
				body: { ...uploaded, version: seenVersion() }
			})
			stack.goBack()
		}
	})
	return (
		<Page
			title={post.audience === 'scheme' ? 'Edit post' : 'Correct post'}
			footer={<SubmitButton form={form} label='Save' whyNot={offline} />}
		>
			{schemes > 1 && (
				<Notice>
					Your change will show in {counted(schemes, 'scheme')}.
					Nobody is notified again.
				</Notice>
			)}
			<PostFields form={form} existing={post.attachments} />
		</Page>
	)
}

import { type ReactNode, useEffect } from 'react'

import { whyReadOnly } from '@crime-watch/contract/post-policy'
import { getPost, readPost } from '@crime-watch/contract/posts'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { MoreButton } from '@/components/ui/button/MoreButton'

import { useOnline } from '@/hooks/useOnline'
import { useRead } from '@/hooks/useRead'
import { useStoreValue } from '@/hooks/useStoreValue'
import { useWrite } from '@/hooks/useWrite'
import type { ScreenProps } from '@/navigation/navigation.types'
import { findSavedPost } from '@/services/posts/saved-posts.service'

import { usePostActions } from '../noticeboard/usePostActions'
import { CommentBox } from './CommentBox'
import { Comments } from './Comments'
import { FullPost } from './FullPost'

export function PostDetail({
	navigation,
	route
}: ScreenProps<'PostDetail'>): ReactNode {
	const { schemeId, postId } = route.params
	const params = { schemeId, postId }
	const read = useRead(getPost, { params })
	// A list's copy is the whole post, so it can be read with no signal.
	const listed = useStoreValue(({ saved }) =>
		read.error?.offline ? findSavedPost(saved, schemeId, postId) : undefined
	)
	const [markRead] = useWrite(readPost)
	const actionsFor = usePostActions(() => navigation.goBack())
	const online = useOnline()
	const toMark = read.data && (read.data.unread || !read.data.opened)

	useEffect(() => {
		// A mark that fails leaves the post unread, to be marked next time.
		if (toMark && online)
			markRead({ params: { schemeId, postId } }).catch(() => {})
	}, [toMark, online, markRead, schemeId, postId])

	const post = read.data ?? listed
	if (!post)
		return (
			<Page title='Post'>
				<Loaded read={read}>{() => null}</Loaded>
			</Page>
		)

	const readOnly = whyReadOnly(post)
	const shown = <FullPost post={post} spread={read.data?.spread} />
	return (
		<Page
			title='Post'
			scroll={!!readOnly}
			actions={
				<MoreButton title={post.title} actions={actionsFor(post)} />
			}
			footer={!readOnly && <CommentBox params={params} />}
		>
			{readOnly ? (
				<>
					{shown}
					<Notice>{readOnly}</Notice>
				</>
			) : (
				<Comments post={post}>{shown}</Comments>
			)}
		</Page>
	)
}

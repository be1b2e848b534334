import { type Holder, whyNot } from './policy.ts'
import { POST_LIMITS, type Post } from './posts.ts'

type Viewer = Holder & { userId: string | null }
type Reach = Pick<Post, 'priority' | 'audience'>

export const ALL_NEEDS_VERIFYING =
	'Only a verified scheme can post to all schemes. The scheme’s settings say how to get verified.'

export const ALL_USED_UP = `This scheme has sent its ${POST_LIMITS.toAllEachDay} posts to all schemes for today. More can go after midnight.`

export function whyNotPost(holder: Holder, post: Reach): string | null {
	return (
		(post.audience === 'all' ? whyNot(holder, 'postToAll') : null) ??
		(post.priority === 'urgent' ? whyNot(holder, 'postUrgent') : null)
	)
}

export function whyReadOnly(post: Pick<Post, 'origin'>): string | null {
	return post.origin
		? `This post came from ${post.origin.name}, so it is read-only and comments are off.`
		: null
}

export function whyNotEdit(
	viewer: Viewer,
	post: Reach & Pick<Post, 'origin' | 'authorId'>
): string | null {
	return (
		whyReadOnly(post) ??
		(post.authorId === viewer.userId
			? whyNotPost(viewer, post)
			: 'Only its author can edit a post.')
	)
}

/** For a post or a comment of the viewer’s own scheme. */
export function whyNotRemove(
	viewer: Viewer,
	item: { authorId: string }
): string | null {
	return item.authorId === viewer.userId
		? null
		: whyNot(viewer, 'takeDownPosts')
}

import type { Post } from '@crime-watch/contract/posts'

import { type Activity, activity } from '#access/activity'

export const POSTED: Record<Post['audience'], Activity> = {
	scheme: activity('post.created', 'post', 'posted on the noticeboard'),
	linked: activity('post.shared', 'post', 'posted to linked schemes'),
	all: activity('post.broadcast', 'post', 'posted to all schemes')
}
export const EDITED = activity('post.edited', 'post', 'edited a post')
export const DELETED = activity('post.deleted', 'post', 'deleted a post')
export const RECALLED = activity(
	'post.recalled',
	'post',
	'recalled a post from other schemes'
)
export const TAKEN_DOWN = activity(
	'post.taken_down',
	'post',
	'took down a post by {subject}'
)
export const PINNED = activity('post.pinned', 'post', 'pinned a post')
export const UNPINNED = activity('post.unpinned', 'post', 'unpinned a post')
export const COMMENTED = activity(
	'comment.added',
	'comment',
	'commented on a post'
)
export const COMMENT_REMOVED = activity(
	'comment.removed',
	'comment',
	'removed a comment by {subject}'
)
export const MUTED = activity(
	'post.source_muted',
	'scheme',
	'muted another scheme’s posts'
)
export const UNMUTED = activity(
	'post.source_unmuted',
	'scheme',
	'unmuted another scheme’s posts'
)
export const REPORTED = activity(
	'post.reported',
	'post',
	'reported another scheme’s post to the operator'
)
export const REPORTS_CLOSED = activity(
	'post.reports_closed',
	'post',
	'closed the reports of a post'
)

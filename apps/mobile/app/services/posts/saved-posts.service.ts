import type { Page } from '@crime-watch/contract/paging'
import {
	type ShownPost,
	findGonePosts
} from '@crime-watch/contract/post-sharing'
import { POST_LIMITS, type Post, getPost } from '@crime-watch/contract/posts'
import { urlFor } from '@crime-watch/contract/route'

import { callApi } from '@/services/api/call-api.service'
import { forgetImages } from '@/services/files/images.service'
import { sessionEvents } from '@/services/session/session-events.service'
import { onFrame } from '@/services/socket/frames.service'
import { forget } from '@/store/saved/forget.actions'
import { type SavedReply, toSaved } from '@/store/saved/saved-rules'
import { type SavedState, replySaved } from '@/store/saved/saved.slice'
import { store } from '@/store/store'

function isPost(item: unknown): item is Post {
	return typeof item === 'object' && item !== null && 'viaSchemeId' in item
}

function pagesOf({ data }: SavedReply): Page<unknown>[] | null {
	return Array.isArray(data) ? data : null
}

function repliesOfPosts(saved: SavedState): SavedReply[] {
	return Object.values(saved.replies).filter(reply =>
		reply.target.topics.includes('posts')
	)
}

function savedPosts(saved: SavedState): Post[] {
	return repliesOfPosts(saved)
		.flatMap(
			reply => pagesOf(reply)?.flatMap(page => page.items) ?? reply.data
		)
		.filter(isPost)
}

function pathOf({ id, viaSchemeId }: ShownPost): string {
	return urlFor(getPost, { params: { schemeId: viaSchemeId, postId: id } })
}

export function findSavedPost(
	saved: SavedState,
	schemeId: string,
	postId: string
): Post | undefined {
	return savedPosts(saved).find(
		post => post.id === postId && post.viaSchemeId === schemeId
	)
}

/** Drops each post and its comments, and leaves the rest of its lists readable. */
function dropPosts(gone: ShownPost[]): void {
	const paths = gone.map(pathOf)
	const stays = (item: unknown): boolean =>
		!isPost(item) || !paths.includes(pathOf(item))
	store.dispatch(
		forget(({ url }) => paths.some(path => url.startsWith(path)))
	)
	for (const reply of repliesOfPosts(store.getState().saved)) {
		const pages = pagesOf(reply)
		if (!pages || pages.every(page => page.items.every(stays))) continue
		const rest = toSaved(
			reply.target,
			pages.map(page => ({ ...page, items: page.items.filter(stays) })),
			reply.savedAt
		)
		if (rest) store.dispatch(replySaved(rest))
	}
	forgetImages()
}

async function dropGonePosts(): Promise<void> {
	const kept = new Map(
		savedPosts(store.getState().saved).map(({ id, viaSchemeId }) => [
			id + viaSchemeId,
			{ id, viaSchemeId }
		])
	)
	const toCheck = [...kept.values()]
	while (toCheck.length > 0) {
		const items = toCheck.splice(0, POST_LIMITS.checkedAtOnce)
		const gone = await callApi(findGonePosts, { body: { items } })
		if (gone.items.length > 0) dropPosts(gone.items)
	}
}

/** Takes withdrawn posts out of the saved replies that no screen is keeping current. */
export function followWithdrawals(): () => void {
	// A check that fails is made again at the next connection.
	const check = (): void => void dropGonePosts().catch(() => undefined)
	const stops = [
		sessionEvents.reconnected.listen(check),
		onFrame('posts.withdrawn', check)
	]
	return () => stops.forEach(stop => stop())
}

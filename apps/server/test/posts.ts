import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { createPost, listPosts } from '@crime-watch/contract/posts'

import type { Cast, TestPerson } from './cast.ts'
import type { TestServer } from './server.ts'

export const WORDS = {
	title: 'Road closed',
	body: 'Quay Street is shut until noon.'
}

export function postHelpers(t: TestServer) {
	return {
		/** Posts as the Coordinator unless told otherwise, and gives the post's params in any scheme. */
		async post(cast: Cast, extra = {}, who: TestPerson = cast.coordinator) {
			const made = await t.call(who, createPost, {
				params: cast.params,
				body: { ...WORDS, ...extra }
			})
			const under = ({ schemeId } = cast) => ({
				schemeId,
				postId: made.id
			})
			return { ...made, under }
		},
		async board({ params, member }: Cast) {
			return (await t.call(member, listPosts, { params })).items
		},
		/** The Noticeboard tile's count in each of these schemes. */
		async unread(who: TestPerson, ...casts: Cast[]) {
			const { items } = await t.call(who, listMySchemes)
			return casts.map(
				({ schemeId }) =>
					items.find(mine => mine.scheme.id === schemeId)?.counts
						.noticeboard
			)
		},
		notificationsOf(who: TestPerson, postId: string) {
			return t.db
				.selectFrom('notifications')
				.select(['schemeId', 'silent'])
				.where('userId', '=', who.id)
				.where('targetId', '=', postId)
				.execute()
		}
	}
}

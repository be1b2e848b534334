import { listPosts } from '@crime-watch/contract/posts'

import { MY_SCHEMES, readTarget } from '@/store/api/read-target'

import { SAVED_LIMITS, toSaved } from './saved-rules'
import { replySaved, savedSlice, schemeLost } from './saved.slice'

const posts = (schemeId, route = listPosts) =>
	readTarget('list', route, { params: { schemeId } })

test('invitations, and any reply that holds a code, stay off the disk', () => {
	expect(
		toSaved(
			posts('s1', { ...listPosts, topics: ['invites'] }),
			{ items: [] },
			1
		)
	).toBeNull()
	expect(
		toSaved(posts('s1'), { items: [{ invite: { code: 'K7M2P9QX' } }] }, 1)
	).toBeNull()
	expect(
		toSaved(posts('s1'), { items: [{ body: 'The "code":"red" rule' }] }, 1)
	).not.toBeNull()
})

test('the oldest replies make room, apart from My schemes, and all of it fits one Android row', () => {
	let state = savedSlice.reducer(
		undefined,
		replySaved(toSaved(MY_SCHEMES, { items: [] }, 0))
	)
	for (let at = 1; at <= 40; at++)
		state = savedSlice.reducer(
			state,
			replySaved(toSaved(posts(`s${at}`), 'ŵ"'.repeat(20_000), at))
		)

	const kept = Object.values(state.replies).map(reply => reply.savedAt)
	expect(kept.sort((a, b) => a - b)).toEqual([
		0, 32, 33, 34, 35, 36, 37, 38, 39, 40
	])
	const stored = Buffer.from(JSON.stringify(JSON.stringify(state))).toString(
		'base64'
	)
	expect(stored.length).toBeLessThan(2 * 1024 * 1024)
	expect(
		toSaved(posts('s1'), 'x'.repeat(SAVED_LIMITS.bytesEach), 1)
	).toBeNull()
})

test('a reply that arrives after its scheme was wiped is not kept', () => {
	const lost = savedSlice.reducer(undefined, schemeLost('s1'))
	expect(
		savedSlice.reducer(lost, replySaved(toSaved(posts('s1'), {}, 1)))
			.replies
	).toEqual({})
})

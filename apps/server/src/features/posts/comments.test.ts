import { expect, test } from 'vitest'

import {
	addComment,
	listComments,
	removePost
} from '@crime-watch/contract/posts'
import { checkNotifications } from '@crime-watch/contract/push'

import { castOf, enrol, newPerson } from '#test/cast'
import { postHelpers } from '#test/posts'
import { startTestServer } from '#test/server'

const t = await startTestServer()
const { post, unread } = postHelpers(t)

const comment = (who, params, clientId?: string) =>
	t.call(who, addComment, {
		params,
		body: { body: 'Seen him too', clientId }
	})

const told = (...people) =>
	Promise.all(
		people.map(async who =>
			(await t.call(who, checkNotifications)).items
				.filter(item => item.type === 'comment')
				.map(item => item.text)
				.join()
		)
	)

test('a comment tells the author and earlier commenters, once, until they have read it', async () => {
	const cast = await castOf(t)
	const { coordinator, authority, member } = cast
	const bystander = await enrol(t, cast.schemeId, await newPerson(t))
	const params = (await post(cast)).under()
	const everyone = () => told(coordinator, member, authority, bystander)

	await comment(member, params, 'queued')
	expect(await everyone()).toEqual(['New comment', '', '', ''])
	expect(await unread(coordinator, cast)).toEqual([0])

	await t.call(coordinator, listComments, { params })
	await comment(member, params, 'queued')
	expect(await everyone()).toEqual(['', '', '', ''])

	await comment(authority, params)
	expect(await everyone()).toEqual(['New comment', 'New comment', '', ''])

	await t.call(coordinator, removePost, { params })
	expect(await everyone()).toEqual(['', '', '', ''])
})

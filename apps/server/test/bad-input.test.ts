import { describe, expect, test } from 'vitest'

import { createPost, getPost, listPosts } from '@crime-watch/contract/posts'
import { SOCKET_CLOSE } from '@crime-watch/contract/socket'

import { castOf } from './cast.ts'
import { startTestServer } from './server.ts'
import { openSocket } from './socket.ts'

const t = await startTestServer()
const { params, member } = await castOf(t)
const post = (body: unknown) =>
	t.send(member, createPost, {
		params,
		body: body as never,
		headers: { 'content-type': 'application/json' }
	})

describe('a request', () => {
	test('with empty filters gives the whole list', async () => {
		const reply = await t.app.http.inject({
			url: `/schemes/${params.schemeId}/members?q=&status=&cursor=&limit=`,
			headers: { authorization: `Bearer ${member.accessToken}` }
		})
		expect(reply.json().items).toHaveLength(3)
	})

	test.each([
		['a wrong type', { title: 7, body: 'Text' }, 'title'],
		['a missing field', { title: 'Title' }, 'body'],
		['a NUL', { title: 'Ti\0tle', body: 'Text' }, 'title'],
		['half a character', { title: 'Title', body: '\ud83d' }, 'body'],
		['too much text', { title: 'x'.repeat(121), body: 'Text' }, 'title'],
		[
			'an unknown choice',
			{ title: 'Title', body: 'Text', priority: 'loud' },
			'priority'
		]
	])('with %s names the field', async (_, body, field) => {
		const { status, error } = await post(body)
		expect(status).toBe(400)
		expect(error.message).toContain(`“${field}”`)
		expect(Object.keys(error.fields)).toEqual([field])
	})

	test.each([
		['malformed JSON', '{"title":', 400, /not valid JSON/],
		['a list for a body', '[]', 400, /named fields/],
		[
			'an oversized body',
			JSON.stringify({ body: 'x'.repeat(300_000) }),
			413,
			/too large/
		]
	])(
		'with %s is refused with a sentence',
		async (_, text, expected, message) => {
			const { status, error } = await post(text)
			expect(status).toBe(expected)
			expect(error.message).toMatch(message)
		}
	)

	test.each([
		['limit', { limit: 201 }],
		['cursor', { cursor: 'nonsense' }],
		[
			'cursor',
			{ cursor: Buffer.from('not a date\0id').toString('base64url') }
		]
	])('with a bad %s in its query names it', async (field, query) => {
		const { status, error } = await t.send(member, listPosts, {
			params,
			query
		})
		expect([status, Object.keys(error.fields)]).toEqual([400, [field]])
	})

	test('with a NUL in its path names the parameter', async () => {
		const { status, error } = await t.send(member, getPost, {
			params: { ...params, postId: 'a\0b' }
		})
		expect([status, Object.keys(error.fields)]).toEqual([400, ['postId']])
	})
})

test.each([
	['text that is not JSON', 'hello', SOCKET_CLOSE.badFrame, /JSON/],
	[
		'a token of the wrong type',
		'{"type":"auth","token":7}',
		SOCKET_CLOSE.badFrame,
		/token/
	],
	[
		'a forged token',
		'{"type":"auth","token":"forged"}',
		SOCKET_CLOSE.signedOut,
		/Sign in/
	]
])(
	'a socket that sends %s is told why and closed',
	async (_, frame, code, message) => {
		const { socket, closed, next } = await openSocket(t, null)
		socket.send(frame)
		expect((await next('error')).message).toMatch(message)
		expect(await closed).toBe(code)
	}
)

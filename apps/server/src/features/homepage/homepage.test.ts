import { expect, test } from 'vitest'

import { getHomepage, saveHomepage } from '@crime-watch/contract/homepage'
import { setJoinLink } from '@crime-watch/contract/joining'
import { closeScheme, editScheme } from '@crime-watch/contract/schemes'

import { castOf } from '#test/cast'
import { addEntry } from '#test/gallery'
import { startTestServer } from '#test/server'
import { aPhoto, canOpen, isStored, upload } from '#test/uploads'

const t = await startTestServer()

async function scheme() {
	const cast = await castOf(t)
	const { params, coordinator, schemeId } = cast
	return {
		...cast,
		save: (body: object) =>
			t.send(coordinator, saveHomepage, { params, body }),
		visit: (rest = '') =>
			t.app.http.inject(`/s/${cast.scheme.slug}${rest}`),
		photo: async () =>
			(await upload(t, coordinator, schemeId, await aPhoto())).id
	}
}

test('a draft is the same 404 as no scheme at all, and blank to other members', async () => {
	const { params, authority, save, visit, photo } = await scheme()
	const logoId = await photo()
	await save({ headline: 'Not ready', logoId })

	const page = await visit()
	for (const nowhere of ['/s/nowhere', '/s/%00'])
		expect(await t.app.http.inject(nowhere)).toMatchObject({
			statusCode: 404,
			body: page.body
		})
	expect([page.statusCode, (await visit('/logo')).statusCode]).toEqual([
		404, 404
	])
	expect(await t.call(authority, getHomepage, { params })).toMatchObject({
		headline: '',
		logo: null,
		published: false
	})
	expect(await canOpen(t, authority, logoId)).toBe(false)
	expect(
		(
			await t.send(authority, saveHomepage, {
				params,
				body: { published: true }
			})
		).status
	).toBe(403)
})

test('a published page shows what was written and nobody’s name, until it is taken down', async () => {
	const { params, coordinator, member, save, visit, photo } = await scheme()
	await save({
		headline: 'Safer together',
		about: 'Who we are.',
		notices: ['AGM in May', ' '],
		logoId: await photo()
	})
	await save({ contactLine: 'Call 01632 960100', published: true })

	const page = await visit()
	for (const text of [
		'Riverside Shops',
		'Safer together',
		'Who we are.',
		'AGM in May',
		'Call 01632 960100'
	])
		expect(page.body).toContain(text)
	expect((await visit('/')).body).toBe(page.body)
	expect(page.body).not.toMatch(/Cora|Arun|Mel Brook|@example/)
	const seen = await t.call(member, getHomepage, { params })
	expect(seen.notices).toEqual(['AGM in May'])
	expect(page.body).toContain(`src="${seen.logoPath}"`)
	expect((await visit('/logo')).headers['content-type']).toMatch(/^image\//)

	await save({ published: false })
	expect((await visit()).statusCode).toBe(404)
	await save({ published: true })
	await t.call(coordinator, closeScheme, { params, body: {} })
	expect([
		(await visit()).statusCode,
		(await visit('/logo')).statusCode
	]).toEqual([404, 404])
})

test('the join link reaches a member only once it is on a published page', async () => {
	const { params, coordinator, member, save, visit } = await scheme()
	const setLink = body => t.call(coordinator, setJoinLink, { params, body })
	const seenBy = async who =>
		(await t.call(who, getHomepage, { params })).joinUrl

	const { url } = await setLink({ enabled: true, onHomepage: true })
	expect([await seenBy(coordinator), await seenBy(member)]).toEqual([
		url,
		null
	])

	await save({ published: true })
	expect(await seenBy(member)).toBe(url)
	expect((await visit()).body).toContain(`href="${url}"`)

	await setLink({ onHomepage: false })
	expect(await seenBy(member)).toBeNull()
	expect((await visit()).body).not.toContain('Ask to join')
})

test('markup in any field shows as text, under a policy that allows no script', async () => {
	const { params, coordinator, save, visit } = await scheme()
	const text = '</title><script>alert("<%= 1 %>")</script>'
	await t.call(coordinator, editScheme, {
		params,
		body: { name: text, town: text }
	})
	await save({
		headline: text,
		about: text,
		contactLine: text,
		notices: [text],
		published: true
	})

	const { body, headers } = await visit()
	expect(body).not.toContain('<script')
	expect(body.match(/&lt;script&gt;/g)).toHaveLength(7)
	expect(headers['content-security-policy']).toContain("default-src 'none'")
})

test('the logo must be a fresh image, and a replaced one is erased', async () => {
	const { schemeId, coordinator, member, save, photo } = await scheme()
	const [inGallery] = (await addEntry(t, coordinator, schemeId)).photoIds
	const anothers = (await upload(t, member, schemeId, await aPhoto())).id
	const pdf = (await upload(t, coordinator, schemeId)).id
	for (const logoId of [inGallery, anothers, pdf])
		expect((await save({ logoId })).error.fields).toHaveProperty('logoId')

	const [first, second] = [await photo(), await photo()]
	await save({ logoId: first })
	expect((await save({ headline: 'Kept' })).body.logo.id).toBe(first)
	await save({ logoId: second })
	expect([await isStored(t, first), await isStored(t, second)]).toEqual([
		false,
		true
	])
})

test('an edit from a stale copy is refused', async () => {
	const { save } = await scheme()
	await save({ headline: 'First', version: 0 })
	expect((await save({ headline: 'Second', version: 0 })).error.code).toBe(
		'edited_elsewhere'
	)
})

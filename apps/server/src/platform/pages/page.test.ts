import Fastify from 'fastify'
import { expect, test } from 'vitest'

import { pageAssets, sendPage } from '#platform/pages/page'

test('a page escapes its text, and everything it links to is served', async () => {
	const http = Fastify().register(pageAssets)
	const name = '</title><script>1</script>'
	http.get('/', (_, reply) =>
		sendPage(reply, {
			title: name,
			template: '<h1><%= it.name %></h1>',
			data: { name }
		})
	)

	const page = await http.inject('/')
	expect(page.body).toContain('<h1>&lt;/title&gt;&lt;script&gt;')
	expect(page.body).not.toContain('<script')
	expect(page.headers['content-security-policy']).toContain(
		"default-src 'none'"
	)

	const styles = await http.inject(page.body.match(/\/assets\/[^"]+/)[0])
	const fonts = await Promise.all(
		styles.body.match(/\/assets\/[^)]+/g).map(url => http.inject(url))
	)
	expect(fonts.map(font => font.headers['content-type'])).toEqual([
		'font/ttf',
		'font/ttf'
	])
})

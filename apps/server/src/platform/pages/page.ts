import type {} from '@fastify/swagger'

import { Eta } from 'eta'
import type { FastifyPluginCallback, FastifyReply } from 'fastify'
import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { stylesheet } from '#platform/pages/stylesheet'

export interface Page {
	title: string
	/** Eta source, where `<%= it.name %>` escapes. Never build it from input. */
	template: string
	data: object
}

interface Asset {
	url: string
	type: string
	content: Buffer | string
}

function asset(name: string, type: string, content: Buffer | string): Asset {
	const hash = createHash('sha256').update(content).digest('hex').slice(0, 12)
	return { url: `/assets/${hash}-${name}`, type, content }
}

function geist(style: string): Asset {
	const file = `@expo-google-fonts/geist/${style}/Geist_${style}.ttf`
	const content = readFileSync(new URL(import.meta.resolve(file)))
	return asset(`${style}.ttf`, 'font/ttf', content)
}

const regular = geist('400Regular')
const semiBold = geist('600SemiBold')
const styles = asset(
	'page.css',
	'text/css; charset=utf-8',
	stylesheet({ 400: regular.url, 600: semiBold.url })
)

const POLICY =
	"default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"

const FRAME = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="referrer" content="no-referrer">
<title><%= it.title %></title>
<link rel="icon" href="data:,">
<link rel="stylesheet" href="${styles.url}">
</head>
<body>
<header><div>Crime Watch</div></header>
<main><%~ it.content %></main>
</body>
</html>
`

const eta = new Eta()
const compiled = new Map<string, ReturnType<Eta['compile']>>()

function render(source: string, data: object): string {
	const template = compiled.get(source) ?? eta.compile(source)
	compiled.set(source, template)
	return eta.render(template, data)
}

function renderPage({ title, template, data }: Page): string {
	return render(FRAME, { title, content: render(template, data) })
}

/** Sends the page under a policy that allows no script and no inline style. */
export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
	return reply
		.type('text/html; charset=utf-8')
		.header('content-security-policy', POLICY)
		.send(renderPage(page))
}

/** Serves the stylesheet and fonts that every page refers to. */
export const pageAssets: FastifyPluginCallback = (http, _options, done) => {
	for (const { url, type, content } of [regular, semiBold, styles])
		http.get(url, { schema: { hide: true } }, (_request, reply) =>
			reply
				.type(type)
				.header('cache-control', 'public, max-age=31536000, immutable')
				.send(content)
		)
	done()
}

import { Eta } from 'eta'

import { PALETTES, SHAPE } from '@crime-watch/contract/theme'

export interface Letter {
	to: string
	subject: string
	heading: string
	paragraphs: string[]
	/** Somebody's own words, set apart from ours. */
	quote?: string
	/** What to do with the code or the button. */
	instruction?: string
	code?: string
	action?: { label: string; url: string }
	footer?: string
	unsubscribeUrl?: string
}

const { light, dark } = PALETTES
const FONT = `Geist,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif`

const lines = (variable: string): string =>
	`<% for (const [at, line] of ${variable}.split('\\n').entries()) { %><% if (at) { %><br><% } %><%= line %><% } %>`

// Tables and inline styles, because many mail programs understand nothing else.
const TEMPLATE = `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title><%= it.subject %></title>
<style>
@media (prefers-color-scheme:dark){
.page{background:${dark.page}!important}
.card{background:${dark.card}!important;color:${dark.ink}!important}
.inset{background:${dark.page}!important}
.quiet{color:${dark.quiet}!important}
.link{color:${dark.link}!important}
}
</style>
</head>
<body class="page" style="margin:0;background:${light.page}">
<div role="main" style="padding:24px ${SHAPE.gutter}px">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:560px;table-layout:fixed;font:16px/1.5 ${FONT};overflow-wrap:break-word">
<tr><td style="padding:16px 24px;border-radius:${SHAPE.cornerLarge}px ${SHAPE.cornerLarge}px 0 0;background:${light.bar};color:${light.onAction};font-size:18px;font-weight:700">Crime Watch</td></tr>
<tr><td class="card" style="padding:24px 24px 8px;border-radius:0 0 ${SHAPE.cornerLarge}px ${SHAPE.cornerLarge}px;background:${light.card};color:${light.ink}">
<h1 style="margin:0 0 16px;font-size:24px;line-height:1.25"><%= it.heading %></h1>
<% for (const paragraph of it.paragraphs) { %>
<p style="margin:0 0 16px">${lines('paragraph')}</p>
<% } %>
<% if (it.quote) { %>
<blockquote style="margin:0 0 16px;padding:4px 16px;border-left:4px solid ${light.highlight}">${lines('it.quote')}</blockquote>
<% } %>
<% if (it.instruction) { %>
<p style="margin:0 0 16px"><%= it.instruction %></p>
<% } %>
<% if (it.code) { %>
<p class="inset" style="margin:0 0 16px;padding:16px 8px;border-radius:${SHAPE.corner}px;background:${light.page};font-size:28px;font-weight:700;letter-spacing:4px;text-align:center"><%= it.code %></p>
<% } %>
<% if (it.action) { %>
<p style="margin:0 0 16px"><a href="<%= it.action.url %>" style="display:block;padding:12px 24px;border-radius:${SHAPE.corner}px;background:${light.action};color:${light.onAction};font-weight:600;text-align:center;text-decoration:none"><%= it.action.label %></a></p>
<% } %>
</td></tr>
<tr><td class="quiet" style="padding:16px 24px;color:${light.quiet};font-size:14px">
<% if (it.footer) { %><p style="margin:0 0 8px"><%= it.footer %></p><% } %>
<% if (it.unsubscribeUrl) { %><a class="link" href="<%= it.unsubscribeUrl %>" style="color:${light.link}">Stop these emails</a><% } %>
</td></tr>
</table>
</div>
</body>
</html>
`

const eta = new Eta()
const template = eta.compile(TEMPLATE)

export function letterAsHtml(letter: Letter): string {
	return eta.render(template, letter)
}

export function letterAsText(letter: Letter): string {
	const { action, unsubscribeUrl } = letter
	const blocks = [
		letter.heading,
		...letter.paragraphs,
		letter.quote?.replace(/^/gm, '> '),
		letter.instruction,
		letter.code,
		action && `${action.label}:\n${action.url}`,
		letter.footer,
		unsubscribeUrl && `Stop these emails:\n${unsubscribeUrl}`
	]
	return `${blocks.filter(Boolean).join('\n\n')}\n`
}

import { setImmediate } from 'node:timers/promises'

import { type IssuedInvite, sayCode } from '@crime-watch/contract/invites'
import { sayDay } from '@crime-watch/contract/london'

import { A4, type Box, INKS, type Paper, makePdf } from '#platform/paper'

const MARGIN = 36
const PER_PAGE = 4
const HEIGHT = (A4.height - 2 * MARGIN) / PER_PAGE
const QR_SIDE = 120

/** Geist would draw a box for each letter of another script. */
function printable(text: string | null): string | undefined {
	return text
		?.replace(/[^\p{ASCII}\p{P}\p{sc=Latin}\p{sc=Cyrillic}]/gu, '')
		.trim()
}

function drawSlip(
	{ doc, write, drawQr }: Paper,
	top: number,
	schemeName: string,
	invite: IssuedInvite
): void {
	const { name, premises, email, code, link, inviterName, expiresAt } = invite
	const row = (y: number, height: number): Box => ({
		x: MARGIN,
		y: top + y,
		width: 375,
		height
	})
	const quiet = { size: 10, colour: INKS.quiet }
	const addressee =
		[name, premises].map(printable).filter(Boolean).join(', ') || email

	write(`For ${addressee}`, row(14, 20), {
		size: 12,
		bold: true,
		colour: INKS.accent
	})
	write(`Join ${schemeName}`, row(34, 28), { size: 20, bold: true })
	write(
		`${inviterName} has invited you to Crime Watch. Scan the QR code, or go to ${new URL(link).host}/app and enter this code.`,
		row(64, 32),
		{ size: 11 }
	)
	write(sayCode(code), row(98, 42), { size: 30, bold: true })
	write(`Join with the address ${email}`, row(144, 15), quiet)
	write(
		`It works once, until ${sayDay(expiresAt)}. Keep this slip to yourself.`,
		row(159, 15),
		quiet
	)
	drawQr(
		link,
		A4.width - MARGIN - QR_SIDE,
		top + (HEIGHT - QR_SIDE) / 2,
		QR_SIDE
	)
	doc.moveTo(MARGIN, top + HEIGHT)
		.lineTo(A4.width - MARGIN, top + HEIGHT)
		.dash(4, {})
		.stroke(INKS.line)
}

export function drawSlips(
	schemeName: string,
	invites: IssuedInvite[]
): Promise<Buffer> {
	return makePdf(`Invitations to ${schemeName}`, async paper => {
		for (const [index, invite] of invites.entries()) {
			const place = index % PER_PAGE
			if (index > 0 && place === 0) {
				// Lets other requests through between pages.
				await setImmediate()
				paper.doc.addPage()
			}
			drawSlip(paper, MARGIN + place * HEIGHT, schemeName, invite)
		}
	})
}

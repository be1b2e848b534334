import { sayCode } from '@crime-watch/contract/invites'
import { sayDay } from '@crime-watch/contract/london'
import { aRole } from '@crime-watch/contract/roles'

import type { Server } from '#access/feature'
import type { Letter } from '#platform/mail/mailer'

import { joinLink, openCode, proofOf } from './codes.ts'
import type { FullInvitation } from './invitations.ts'
import { stopLink } from './stop-mail.ts'

export type Enclosed = [FullInvitation, ...FullInvitation[]]

/** "Riverside Shops in Avonbridge as a Member, for The Crown" */
export function sayOffer({
	schemeName,
	town,
	role,
	premises
}: FullInvitation): string {
	return `${schemeName} in ${town} as ${aRole(role)}${premises ? `, for ${premises}` : ''}`
}

/** One email, for one or more invitations from one person to one address. */
export function invitationLetter(
	{ config, keys }: Server,
	enclosed: Enclosed,
	reminder: boolean
): Letter {
	const [first, ...others] = enclosed
	const { inviterName, inviterBadge, name } = first
	const codeOf = (invite: FullInvitation): string =>
		openCode(keys, invite.sealedCode)
	const what =
		others.length > 0 ? `${enclosed.length} schemes` : first.schemeName
	const who = inviterBadge
		? `${inviterName} (${inviterBadge.label})`
		: inviterName
	const lastDay = sayDay(first.expiresAt)

	const offer =
		others.length > 0
			? [
					`${who} has invited you to join these schemes:`,
					enclosed
						.map(
							invite =>
								`${sayOffer(invite)}: code ${sayCode(codeOf(invite))}`
						)
						.join('\n'),
					`Use the button before ${lastDay} to accept them together. Or enter one code in the Crime Watch app, and the rest will be waiting once you have confirmed this address.`
				]
			: [
					`${who} has invited you to join ${sayOffer(first)}.`,
					`Use the button, or enter the code in the Crime Watch app. It works once, until ${lastDay}.`
				]
	return {
		to: first.email,
		subject: `${reminder ? 'Reminder: ' : ''}${inviterName} has invited you to join ${what}`,
		heading: `Join ${what}`,
		paragraphs: [...(name ? [`Hello ${name},`] : []), ...offer],
		quote: first.note ?? undefined,
		code: codeOf(first),
		action: {
			label:
				others.length > 0
					? 'See the invitations'
					: 'See the invitation',
			url: joinLink(config, codeOf(first), proofOf(keys, first))
		},
		footer: 'Crime Watch is where businesses, police and councils work together against local crime. This link is for you alone, so do not forward it. If you were not expecting this, you can ignore it.',
		unsubscribeUrl: stopLink({ config, keys }, enclosed)
	}
}

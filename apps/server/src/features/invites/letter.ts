import { sayCode } from '@crime-watch/contract/invites'
import { sayDay } from '@crime-watch/contract/london'
import { isUnverified } from '@crime-watch/contract/people'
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

/** A sentence of its own, since a badge in brackets could be typed into a name. */
export function sayCredentials({
	inviterName: displayName,
	inviterBadge: badge
}: FullInvitation): string | undefined {
	if (isUnverified({ displayName, badge }))
		return 'Crime Watch has not confirmed that they work for the police or a council.'
	return badge
		? `They hold a Crime Watch badge for ${badge.label}.`
		: undefined
}

/** One email, for one or more invitations from one person to one address. */
export function invitationLetter(
	{ config, keys }: Server,
	enclosed: Enclosed,
	reminder: boolean
): Letter {
	const [first, ...others] = enclosed
	const { inviterName, name } = first
	const codeOf = (invite: FullInvitation): string =>
		openCode(keys, invite.sealedCode)
	const several = others.length > 0
	const what = several ? `${enclosed.length} schemes` : first.schemeName
	const lastDay = sayDay(first.expiresAt)

	const offer = several
		? [
				`${inviterName} has invited you to join the schemes below.`,
				sayCredentials(first),
				...enclosed.map(
					invite =>
						`${sayOffer(invite)}.\nCode ${sayCode(codeOf(invite))}`
				)
			]
		: [
				`${inviterName} has invited you to join ${sayOffer(first)}.`,
				sayCredentials(first)
			]
	return {
		to: first.email,
		subject: `${reminder ? 'Reminder: ' : ''}${inviterName} has invited you to join ${what}`,
		heading: `Join ${what}`,
		paragraphs: [name && `Hello ${name},`, ...offer].flatMap(
			text => text || []
		),
		quote: first.note ?? undefined,
		instruction: several
			? `Open the invitations before ${lastDay} to accept them together. Or enter one code in the Crime Watch app, and the rest will be waiting once you have confirmed this address.`
			: `Open the invitation, or enter this code in the Crime Watch app. It works once, until ${lastDay}.`,
		code: several ? undefined : sayCode(codeOf(first)),
		action: {
			label: several ? 'Open the invitations' : 'Open the invitation',
			url: joinLink(config, codeOf(first), proofOf(keys, first))
		},
		footer: 'Crime Watch is where businesses, police and councils work together against local crime. This link is for you alone, so do not forward it. If you were not expecting this, you can ignore it.',
		unsubscribeUrl: stopLink({ config, keys }, enclosed)
	}
}

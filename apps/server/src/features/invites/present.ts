import { whyNotInvite } from '@crime-watch/contract/invite-policy'
import {
	type Invite,
	type IssuedInvite,
	OPEN_STATES
} from '@crime-watch/contract/invites'

import type { Server } from '#access/feature'

import { joinLink, openCode } from './codes.ts'
import type { Inviter } from './inviter.ts'
import type { DescribedInvite } from './queries.ts'
import type { RevokedFor } from './tables.ts'

const WHY_REVOKED: Record<RevokedFor, string | null> = {
	choice: null,
	inviter: 'The person who sent it can no longer make this invitation.',
	membership:
		'This person joined in another way, or their membership changed, after it was sent.',
	premises: 'The premises has changed hands.'
}

function whyNotEmailed(
	{ config }: Server,
	{ delivery }: DescribedInvite
): string {
	if (delivery === 'stopped')
		return 'They have asked for no more email from this scheme.'
	if (delivery === 'unverified' && config.smtpUrl)
		return 'The sender has not yet confirmed their own email address. Share the code instead.'
	return config.isPrivate && delivery !== 'unverified'
		? 'No mail server is set up. Share the code, or look for its link in the terminal where this server runs.'
		: 'No mail server was set up. Share the code instead.'
}

export function stateReason(
	server: Server,
	row: DescribedInvite
): string | null {
	switch (row.state) {
		case 'waiting':
			if (row.delivery === 'held')
				return 'The day’s allowance of email is used up, so this waits its turn on a later day. The code works now.'
			return row.mailReason && `It will be tried again. ${row.mailReason}`
		case 'undelivered':
			return row.mailReason
		case 'not_emailed':
			return whyNotEmailed(server, row)
		case 'revoked':
			return row.revokedFor && WHY_REVOKED[row.revokedFor]
		default:
			return null
	}
}

export function presentIssued(
	server: Server,
	row: DescribedInvite,
	code: string
): IssuedInvite {
	return {
		...row,
		stateReason: stateReason(server, row),
		stranded: false,
		whyNotChange: null,
		code,
		link: joinLink(server.config, code)
	}
}

/** A code is shown only to someone who could have made the invitation. */
export function presentInvite(
	server: Server,
	viewer: Inviter,
	row: DescribedInvite
): Invite {
	const whyNotChange = whyNotInvite(viewer, row)
	if (!whyNotChange && OPEN_STATES.includes(row.state))
		return presentIssued(server, row, openCode(server.keys, row.sealedCode))
	return {
		...row,
		stateReason: stateReason(server, row),
		stranded: row.revokedFor === 'inviter',
		whyNotChange,
		code: null,
		link: null
	}
}

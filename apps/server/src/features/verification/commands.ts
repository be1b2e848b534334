import { londonDay } from '@crime-watch/contract/london'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Command } from '#access/feature'
import { badField } from '#access/refusal'
import type { SchemeRow } from '#access/tables'
import { OPERATOR, write } from '#access/write'
import { loadScheme, schemeBySlug } from '#features/schemes'

import { markVerified } from './mark.ts'

const VERIFIED = activity('scheme.verified', 'scheme', 'verified the scheme')
const WITHDRAWN = activity(
	'scheme.verification_withdrawn',
	'scheme',
	'withdrew the scheme’s verification'
)

function onScheme(
	name: string,
	summary: string,
	act: (change: Change, scheme: SchemeRow) => Promise<string>
): Command {
	const usage = `${name} SLUG`
	return {
		name,
		usage,
		summary,
		async run(server, [slug]) {
			if (!slug) throw badField('slug', `Say which scheme: ${usage}`)
			return await write(server, OPERATOR, async change => {
				const { id } = await schemeBySlug(change, slug)
				await change.lock([id])
				return await act(change, await loadScheme(change.trx, id))
			})
		}
	}
}

const verifyScheme = onScheme(
	'verify-scheme',
	'Mark a scheme as a real one',
	async (change, { id, name, verifiedAt }) => {
		if (verifiedAt) return `${name} is already verified.`
		await change.trx
			.deleteFrom('verifications')
			.where('schemeId', '=', id)
			.execute()
		await markVerified(change, id, true, VERIFIED)
		return `${name} is verified.`
	}
)

const unverifyScheme = onScheme(
	'unverify-scheme',
	'Withdraw a scheme’s verification. Nobody can then vouch for it',
	async (change, { id: schemeId, name, verifiedAt }) => {
		if (!verifiedAt) return `${name} is not verified.`
		const withdrawnAt = change.now
		await change.trx
			.insertInto('verifications')
			.values({ schemeId, withdrawnAt })
			.onConflict(clash =>
				clash.column('schemeId').doUpdateSet({ withdrawnAt })
			)
			.execute()
		await markVerified(change, schemeId, false, WITHDRAWN)
		return `${name} is no longer verified.`
	}
)

const listSchemes: Command = {
	name: 'list-schemes',
	usage: 'list-schemes',
	summary: 'List the open schemes, whether each is verified, and who vouched',
	async run({ db }) {
		const schemes = await db
			.selectFrom('schemes')
			.leftJoin('verifications', 'verifications.schemeId', 'schemes.id')
			.leftJoin('users', 'users.id', 'verifications.vouchedById')
			.select([
				'slug',
				'verifiedAt',
				'withdrawnAt',
				'displayName',
				'email'
			])
			.where('closedAt', 'is', null)
			.orderBy('slug')
			.execute()
		const lines = schemes.map(
			({ slug, verifiedAt, withdrawnAt, displayName, email }) => {
				const state = verifiedAt
					? `verified ${londonDay(verifiedAt)}`
					: withdrawnAt
						? `withdrawn ${londonDay(withdrawnAt)}`
						: 'not verified'
				const voucher = displayName
					? `, vouched for by ${displayName} (${email ?? 'erased'})`
					: ''
				return `${slug.padEnd(40)} ${state}${voucher}`
			}
		)
		return lines.join('\n') || 'There are no open schemes.'
	}
}

export const commands: Command[] = [listSchemes, verifyScheme, unverifyScheme]

import { activity } from '#access/activity'
import type { Command } from '#access/feature'
import { badField } from '#access/refusal'
import { OPERATOR, write } from '#access/write'

import { schemeBySlug } from './appoint.ts'
import { updateScheme } from './update.ts'

const VERIFIED = activity('scheme.verified', 'scheme', 'verified the scheme')

export const verifyScheme: Command = {
	name: 'verify-scheme',
	usage: 'verify-scheme SLUG',
	summary: 'Mark a scheme as a real one',
	async run(server, [slug]) {
		if (!slug)
			throw badField('slug', 'Say which scheme: verify-scheme SLUG')
		return await write(server, OPERATOR, async change => {
			const { id, name, verifiedAt } = await schemeBySlug(change, slug)
			if (verifiedAt) return `${name} is already verified.`
			await change.lock([id])
			await updateScheme(change, id, { verifiedAt: change.now })
			change.log(VERIFIED, { schemeId: id, targetId: id })
			return `${name} is verified.`
		})
	}
}

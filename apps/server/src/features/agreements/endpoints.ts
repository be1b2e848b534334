import {
	acceptAgreement,
	getAgreement,
	publishAgreement,
	withdrawAgreement
} from '@crime-watch/contract/agreements'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import { type Endpoint, answers, writes } from '#access/http/endpoint'
import { changeMembership, findMembership } from '#access/membership'
import { assertVersion, conflict, found } from '#access/refusal'
import { type Standing, assertAccess } from '#access/standing'
import { tellMembers } from '#features/notices'
import { updateScheme } from '#features/schemes'

import { currentAgreement, listAcceptancesEndpoint } from './queries.ts'

const PUBLISHED = activity(
	'agreement.published',
	'agreement',
	'published a new version of the scheme’s rules'
)
const RENEWAL_SET = activity(
	'agreement.renewal_set',
	'agreement',
	'set how often the scheme’s rules must be accepted'
)
const WITHDRAWN = activity(
	'agreement.withdrawn',
	'agreement',
	'withdrew the scheme’s rules'
)
const ACCEPTED = activity(
	'agreement.accepted',
	'membership',
	'accepted the scheme’s rules'
)

async function accept(
	change: Change,
	{ schemeId, userId }: Standing,
	version: number
): Promise<void> {
	const own = found(await findMembership(change, schemeId, userId), 'member')
	await changeMembership(
		change,
		own,
		{ agreedVersion: version, agreedAt: change.now },
		ACCEPTED
	)
	await change.trx
		.insertInto('acceptances')
		.values({ membershipId: own.id, version, acceptedAt: change.now })
		.execute()
}

/** Numbers carry on after a withdrawal, so that an old acceptance never fits a new text. */
async function addVersion(
	change: Change,
	schemeId: string,
	text: string
): Promise<number> {
	const { latest } = await change.trx
		.selectFrom('agreements')
		.select(eb => eb.fn.max<number | null>('version').as('latest'))
		.where('schemeId', '=', schemeId)
		.executeTakeFirstOrThrow()
	const version = (latest ?? 0) + 1
	await change.trx
		.insertInto('agreements')
		.values({ schemeId, version, text, publishedAt: change.now })
		.execute()
	return version
}

export const endpoints: Endpoint[] = [
	listAcceptancesEndpoint,

	answers(getAgreement, async ({ db, now, standing }) => {
		if (standing.barrier === 'suspended') assertAccess(standing, 'member')
		return { agreement: await currentAgreement(db, standing, now) }
	}),

	writes(
		publishAgreement,
		async (change, { standing, body: { text, renewMonths, ...seen } }) => {
			const { schemeId } = standing
			const before = await currentAgreement(
				change.trx,
				standing,
				change.now
			)
			assertVersion(before?.version ?? 0, seen.version)
			const isNew = before?.text !== text
			const version =
				before && !isNew
					? before.version
					: await addVersion(change, schemeId, text)
			change.log(isNew ? PUBLISHED : RENEWAL_SET, {
				schemeId,
				targetId: schemeId,
				detail: { version, renewMonths }
			})
			// The publisher accepts first, so that their own rules never shut them out.
			await accept(change, standing, version)
			const { shutOut } = await updateScheme(change, schemeId, {
				agreementVersion: version,
				agreementRenewMonths: renewMonths
			})
			if (isNew)
				await tellMembers(change, {
					schemeId,
					userIds: shutOut,
					text: `This scheme has ${before ? 'changed its' : 'published'} rules. Read and accept them in Crime Watch to carry on. Until then you will get none of its alerts.`,
					explains: 'agreement'
				})
			return {
				agreement: await currentAgreement(
					change.trx,
					standing,
					change.now
				)
			}
		},
		{ locks: true }
	),

	writes(
		withdrawAgreement,
		async (change, { standing }) => {
			const { schemeId } = standing
			const { version } = found(
				await currentAgreement(change.trx, standing, change.now),
				'set of rules'
			)
			await updateScheme(change, schemeId, {
				agreementVersion: 0,
				agreementRenewMonths: null
			})
			change.log(WITHDRAWN, {
				schemeId,
				targetId: schemeId,
				detail: { version }
			})
		},
		{ locks: true }
	),

	writes(
		acceptAgreement,
		async (change, { standing, body }) => {
			if (standing.barrier !== 'agreement')
				assertAccess(standing, 'member')
			const rules = await currentAgreement(
				change.trx,
				standing,
				change.now
			)
			if (rules?.version !== body.version)
				throw conflict(
					'rules_changed',
					'The rules have changed since you opened them. Read them again.'
				)
			await accept(change, standing, rules.version)
			return {
				agreement: await currentAgreement(
					change.trx,
					standing,
					change.now
				)
			}
		},
		{ locks: true }
	)
]

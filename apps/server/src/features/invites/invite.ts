import { fold } from '@crime-watch/contract/fold'
import {
	type InviteTerms,
	type IssuedInvite,
	createInvite,
	inviteInBulk
} from '@crime-watch/contract/invites'

import type { Change } from '#access/change'
import { type Endpoint, writes } from '#access/http/endpoint'
import { newId } from '#access/ids'
import { type Refusal, badField, conflict, forbidden } from '#access/refusal'
import { loadPremises, matchOrCreatePremises } from '#features/premises'
import { loadPreset } from '#features/presets'

import { INVITED } from './activities.ts'
import { type Inviter, loadInviter } from './inviter.ts'
import { type Issued, type Posted, issueInvites } from './issue.ts'
import { type Candidate, type Verdict, markTaken, readRow } from './judge.ts'
import { queueLetters } from './mail.ts'

export interface Outcome extends Verdict {
	invite?: IssuedInvite
}

export interface Batch {
	inviter: Inviter
	rows: readonly Candidate[]
	terms?: InviteTerms
}

async function store(
	change: Change,
	{ inviter, rows, terms = {} }: Batch,
	posted: Posted
): Promise<{ outcomes: Outcome[]; issued: Issued[] }> {
	const { trx, now } = change
	const { schemeId } = inviter
	const { presetId, endsAt = null, note } = terms
	if (endsAt && endsAt <= now)
		throw badField('endsAt', 'Choose an end date in the future.')
	const preset = presetId
		? await loadPreset(trx, schemeId, presetId)
		: undefined

	const verdicts = rows.map(row => readRow(inviter, row, preset))
	await change.locks.within(
		schemeId,
		verdicts.map(verdict => verdict.email)
	)
	await markTaken(trx, schemeId, verdicts, now)
	const fresh = verdicts.filter(verdict => verdict.outcome === 'new')
	const premisesIds = await matchOrCreatePremises(
		change,
		schemeId,
		fresh.flatMap(row =>
			row.premises && !row.premisesId ? [row.premises] : []
		)
	)
	const issued = await issueInvites(
		change,
		inviter,
		fresh.map(
			({
				email,
				name,
				role,
				permissions,
				presetId,
				premises,
				premisesId
			}) => ({
				id: newId(),
				email,
				name,
				nameKey: fold(name ?? ''),
				role,
				permissions,
				presetId,
				premisesId:
					premisesId ?? premisesIds.get(premises ?? '') ?? null,
				endsAt,
				note: note || null,
				createdAt: now
			})
		),
		posted
	)
	for (const { row } of issued)
		change.log(INVITED, {
			schemeId,
			targetId: row.id,
			detail: { role: row.role }
		})
	if (issued.length > 0) change.announce(schemeId, createInvite.topics)

	const invites = new Map(issued.map(({ invite }) => [invite.email, invite]))
	return {
		issued,
		outcomes: verdicts.map(verdict =>
			verdict.outcome === 'new'
				? { ...verdict, invite: invites.get(verdict.email) }
				: verdict
		)
	}
}

/** Invites to several locked schemes at once. An address in more than one gets a single email. */
export async function inviteAcross(
	change: Change,
	batches: readonly Batch[]
): Promise<Outcome[][]> {
	const results = []
	const posted: Posted = new Map()
	for (const batch of batches)
		results.push(await store(change, batch, posted))
	await queueLetters(
		change,
		results.flatMap(({ issued }) => issued.map(({ row }) => row))
	)
	return results.map(({ outcomes }) => outcomes)
}

/** One outcome for each row, in order. The scheme must be locked. */
async function inviteMany(change: Change, batch: Batch): Promise<Outcome[]> {
	return (await inviteAcross(change, [batch])).flat()
}

function refusalOf({
	outcome,
	reason,
	forbidden: beyondCeiling
}: Verdict): Refusal {
	const message = reason ?? ''
	if (beyondCeiling) return forbidden(message)
	return outcome === 'invalid'
		? badField('email', message)
		: conflict(`already_${outcome}`, message, 'email')
}

export const inviting: Endpoint[] = [
	writes(
		createInvite,
		async (change, { standing, scope, body }) => {
			const inviter = await loadInviter(change.trx, standing)
			if (body.premisesId)
				await loadPremises(change.trx, scope, body.premisesId)
			const [outcome] = (await inviteMany(change, {
				inviter,
				rows: [body],
				terms: body
			})) as [Outcome]
			if (!outcome.invite) throw refusalOf(outcome)
			return outcome.invite
		},
		{ locks: 'share' }
	),

	writes(
		inviteInBulk,
		async (change, { standing, body }) => ({
			items: await inviteMany(change, {
				inviter: await loadInviter(change.trx, standing),
				rows: body.items,
				terms: body
			})
		}),
		{ locks: true }
	)
]

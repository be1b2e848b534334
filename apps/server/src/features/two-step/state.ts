import { sql } from 'kysely'

import type { Reply } from '@crime-watch/contract/route'
import type { getTwoStep } from '@crime-watch/contract/two-step'

import { activity } from '#access/activity'
import type { Change } from '#access/change'
import type { Db } from '#platform/database/tables'

const TURNED_ON = activity('two_step.on', 'user', 'turned on two-step sign-in')
const TURNED_OFF = activity(
	'two_step.off',
	'user',
	'turned off two-step sign-in for {subject}'
)

export function loadTwoStep(
	db: Db,
	userId: string
): Promise<Reply<typeof getTwoStep>> {
	return db
		.selectFrom('users')
		.leftJoin('authenticators', 'authenticators.userId', 'users.id')
		.select([
			'twoStepEnabled as enabled',
			sql<number>`coalesce(cardinality("recoveryDigests"), 0)`.as(
				'recoveryCodesLeft'
			)
		])
		.where('users.id', '=', userId)
		.executeTakeFirstOrThrow()
}

/** Holds the account still, so that changes to its second step take turns. */
export async function isOn({ trx }: Change, userId: string): Promise<boolean> {
	const { twoStepEnabled } = await trx
		.selectFrom('users')
		.select('twoStepEnabled')
		.where('id', '=', userId)
		.forNoKeyUpdate()
		.executeTakeFirstOrThrow()
	return twoStepEnabled
}

/** This opens or shuts the schemes that require it, so their members' apps hear too. */
export async function setEnabled(
	change: Change,
	userId: string,
	twoStepEnabled: boolean
): Promise<void> {
	await change.trx
		.updateTable('users')
		.set({ twoStepEnabled })
		.where('id', '=', userId)
		.execute()
	change.log(twoStepEnabled ? TURNED_ON : TURNED_OFF, {
		schemeId: null,
		targetId: userId,
		subjectId: userId
	})
	change.refresh([userId], ['me', 'schemes'])
	const requiring = await change.trx
		.selectFrom('memberships')
		.innerJoin('schemes', 'schemes.id', 'memberships.schemeId')
		.select('schemes.id')
		.where('memberships.userId', '=', userId)
		.where('memberships.status', '<>', 'removed')
		.where('requireTwoStep', '=', true)
		.execute()
	for (const { id } of requiring) change.announce(id, ['members'])
}

/** Forgets the key and recovery codes, of an unfinished set-up too. */
export async function removeTwoStep(
	change: Change,
	userId: string
): Promise<void> {
	if (await isOn(change, userId)) await setEnabled(change, userId, false)
	await change.trx
		.deleteFrom('authenticators')
		.where('userId', '=', userId)
		.execute()
}

import { type RawBuilder, sql } from 'kysely'
import { text } from 'node:stream/consumers'

import { storageKey } from '../apps/server/src/features/attachments/erase.ts'
import type { Platform } from '../apps/server/src/platform/platform.ts'
import type { Email } from '../e2e/support/mailbox.ts'
import type { Ledger, Receipt } from './load.ts'

/** For each kind of write: its table, the column that holds its mark, and its activity. */
const KINDS = {
	invitations: ['invites', 'email', 'invite.created'],
	posts: ['posts', 'title', 'post.created'],
	messages: ['messages', 'text', 'message.sent'],
	uploads: ['attachments', 'name', 'attachment.uploaded']
} as const

/** A fault may delay a write, and a rival may be refused. Any other reply is a defect. */
const EXPECTED_FAILURES = [
	'no reply',
	'503 unavailable',
	'403 forbidden',
	'409 last_coordinator'
]

/** Each of these finds nothing in a sound database. */
const BREACHES: Record<string, RawBuilder<Pick<Receipt, 'id'>>> = {
	'has no Coordinator': sql`
		select id from schemes except
		select "schemeId" from memberships where role = 'coordinator' and status = 'active'`,
	'has a gap or a repeat among its messages': sql`
		select threads.id from threads join messages on "threadId" = threads.id group by threads.id
		having count(*) <> "lastPosition" or count(distinct position) <> "lastPosition"`,
	'was posted and nobody was told': sql`
		select id from posts except select "targetId" from notifications`,
	'was posted to no noticeboard': sql`
		select id from posts except select "postId" from "postBoards"`,
	'is an invitation that is not recorded as sent': sql`
		select id from invites where delivery <> 'sent' and "usedAt" is null`
}

/** Reads the stopped server's database and files, and lists all that is wrong. */
export async function audit(
	{ db, storage }: Platform,
	ledger: Ledger,
	mail: Email[]
): Promise<string[]> {
	const problems = [...ledger.failures.keys()]
		.filter(kind => !EXPECTED_FAILURES.includes(kind))
		.map(kind => `Some requests were answered with ${kind}`)
	const rowsOf = async <Row>(query: RawBuilder<Row>) =>
		(await query.execute(db)).rows

	async function checkKind(kind: keyof typeof KINDS): Promise<Receipt[]> {
		const [table, column, action] = KINDS[kind]
		const stored = await rowsOf(
			sql<Receipt>`select id, ${sql.ref(column)} as mark from ${sql.table(table)}`
		)
		const byMark = Map.groupBy(stored, row => row.mark)
		for (const { id, mark } of ledger[kind])
			if (byMark.get(mark)?.[0]?.id !== id)
				problems.push(
					`${mark} was acknowledged, and is not in ${table}`
				)
		for (const [mark, { length }] of byMark)
			if (length > 1)
				problems.push(`${mark} is in ${table} ${length} times`)

		// A write that was never acknowledged may be there or not, but only whole.
		const unmatched = await rowsOf(sql<{ id: string }>`
			select coalesce(made.id, "targetId") as id from ${sql.table(table)} as made
			full join (select "targetId" from activity where action = ${action}) as logged on "targetId" = made.id
			group by 1 having count(made.id) <> 1 or count("targetId") <> 1`)
		for (const { id } of unmatched)
			problems.push(`${id} is not in ${table} and logged, once each`)
		return stored
	}

	await checkKind('posts')
	await checkKind('messages')
	const emailed = new Set(mail.map(email => email.to))
	for (const { mark } of await checkKind('invitations'))
		if (!emailed.has(mark)) problems.push(`${mark} was never emailed`)
	for (const { id, mark } of await checkKind('uploads')) {
		const file = await storage.get(storageKey(id))
		if (!file || (await text(file)) !== mark)
			problems.push(`${mark} is missing from the file store, or damaged`)
	}

	// A membership's version counts its changes, and each has a row that names the new role.
	const histories = await rowsOf(sql<{
		id: string
		version: number
		role: string
		roles: string[]
	}>`
		select id, version, role, to_json(array(
			select detail -> 'after' ->> 'role' from activity
			where "subjectId" = "userId" and "targetId" = memberships.id and action = 'member.role_changed'
			order by at, activity.id
		)) as roles from memberships`)
	for (const { id, version, role, roles } of histories) {
		if (roles.length !== version || (roles.at(-1) ?? role) !== role)
			problems.push(
				`The activity of membership ${id} does not lead to its role`
			)
		for (const told of ledger.roles)
			if (
				told.id === id &&
				told.version > 0 &&
				roles[told.version - 1] !== told.role
			)
				problems.push(
					`Change ${told.version} to membership ${id} was lost`
				)
	}

	for (const [breach, query] of Object.entries(BREACHES))
		for (const { id } of await rowsOf(query))
			problems.push(`${id} ${breach}`)
	return problems
}

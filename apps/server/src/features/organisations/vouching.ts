import { type RawBuilder, sql } from 'kysely'

/** Whether the user in a column holds a police badge, or belongs to a council. Only the operator sets councils up. */
export function mayVouch(column: string, now: string): RawBuilder<boolean> {
	return sql`(
		exists (select from users as voucher where voucher.id = ${sql.ref(column)}
			and voucher."badgeKind" = 'police' and voucher."badgeExpiresAt" > ${now})
		or exists (select from "organisationPeople" as staff
			join organisations as council on council.id = staff."organisationId"
			where staff."userId" = ${sql.ref(column)} and council.kind = 'council')
	)`
}

import type { Kysely, Transaction } from 'kysely'

/**
 * Every table, by name. Whoever owns a table adds it here by augmentation.
 * Instants are ISO strings in UTC, days are strings and int8 is a number.
 */
export interface Tables {}

export type Db = Kysely<Tables>
export type Trx = Transaction<Tables>

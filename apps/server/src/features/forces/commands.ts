import { sql } from 'kysely'
import { z } from 'zod'

import { line } from '@crime-watch/contract/fields'
import { slug } from '@crime-watch/contract/schemes'

import { activity } from '#access/activity'
import type { Command } from '#access/feature'
import { badField, conflict } from '#access/refusal'
import { OPERATOR, write } from '#access/write'

import { plainDomain } from './lookup.ts'

const SET = activity('force.set', 'force', 'added or changed a police force')
const REMOVED = activity('force.removed', 'force', 'removed a police force')

const forceArguments = z.object({
	id: slug,
	// A name that reads as a domain means that the name was left out.
	name: line(100)
		.min(1)
		.refine(name => !z.regexes.domain.test(name)),
	domains: z.array(z.string().regex(z.regexes.domain).overwrite(plainDomain))
})

const listForces: Command = {
	name: 'list-forces',
	usage: 'list-forces',
	summary: 'List the police forces and their email domains',
	async run({ db }) {
		const forces = await db
			.selectFrom('forces')
			.selectAll()
			.orderBy('id')
			.execute()
		return forces
			.map(
				({ id, name, domains }) =>
					`${id.padEnd(20)} ${name.padEnd(42)} ${domains.join(' ')}`
			)
			.join('\n')
	}
}

const setForce: Command = {
	name: 'set-force',
	usage: 'set-force ID "NAME" [DOMAIN…]',
	summary: 'Add a police force, or replace its name and email domains',
	async run(server, [id, name, ...domains]) {
		const force = forceArguments.safeParse({ id, name, domains }).data
		if (!force)
			throw badField(
				'force',
				'Give an id, a name and any email domains: set-force kent "Kent Police" kent.police.uk'
			)
		await write(server, OPERATOR, async change => {
			const holder = await change.trx
				.selectFrom('forces')
				.select('name')
				.where('id', '<>', force.id)
				.where(sql<boolean>`domains && ${force.domains}::text[]`)
				.executeTakeFirst()
			if (holder)
				throw conflict(
					'domain_taken',
					`One of those domains already belongs to ${holder.name}.`
				)
			await change.trx
				.insertInto('forces')
				.values(force)
				.onConflict(clash => clash.column('id').doUpdateSet(force))
				.execute()
			change.log(SET, { schemeId: null, targetId: force.id })
			await change.emit('forcesChanged', { forceId: force.id })
		})
		return `${force.name} now has ${force.domains.join(', ') || 'no email domains'}.`
	}
}

const removeForce: Command = {
	name: 'remove-force',
	usage: 'remove-force ID',
	summary: 'Remove a police force. Schemes in its area are left with none',
	run: (server, [id = '']) =>
		write(server, OPERATOR, async change => {
			const force = await change.trx
				.deleteFrom('forces')
				.where('id', '=', id)
				.returning('name')
				.executeTakeFirst()
			if (!force)
				throw badField(
					'force',
					'No force has that id. list-forces shows them.'
				)
			change.log(REMOVED, { schemeId: null, targetId: id })
			await change.emit('forcesChanged', { forceId: id })
			return `${force.name} has been removed.`
		})
}

export const commands: Command[] = [listForces, setForce, removeForce]

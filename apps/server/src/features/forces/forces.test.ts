import { expect, test } from 'vitest'

import { listForces } from '@crime-watch/contract/forces'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { editScheme } from '@crime-watch/contract/schemes'

import { castOf } from '#test/cast'
import { startTestServer } from '#test/server'

import { forceForEmail } from './index.ts'

const t = await startTestServer()
const { params, coordinator } = await castOf(t)
const forceOf = async (email: string) => (await forceForEmail(t.db, email))?.id

test('the 45 territorial forces and the transport police are listed', async () => {
	const { items } = await t.call(coordinator, listForces)
	expect(items).toHaveLength(46)
	expect(items).toContainEqual({
		id: 'kent',
		name: 'Kent Police',
		onsCode: 'E23000032'
	})
})

test('an address finds its force with or without pnn, and a look-alike finds none', async () => {
	await t.operate(
		'set-force',
		'wexshire',
		'Wexshire Police',
		'Wexshire.pnn.police.uk'
	)
	for (const domain of ['wexshire.police.uk', 'WEXSHIRE.PNN.police.uk'])
		expect(await forceOf(`pc@${domain}`)).toBe('wexshire')
	for (const domain of [
		'notwexshire.police.uk',
		'wexshire.police.uk.example.com',
		'mail.wexshire.police.uk',
		'police.uk'
	])
		expect(await forceOf(`pc@${domain}`)).toBeUndefined()
})

test('the operator replaces a force’s domains, and removes it', async () => {
	await t.operate('set-force', 'aldren', 'Aldren Police', 'old.example.com')
	await t.operate(
		'set-force',
		'aldren',
		'Aldren Constabulary',
		'new.example.com'
	)
	expect([
		await forceOf('pc@old.example.com'),
		await forceOf('pc@new.example.com')
	]).toEqual([undefined, 'aldren'])
	expect(await t.operate('list-forces')).toMatch(
		/aldren +Aldren Constabulary +new\.example\.com/
	)
	await expect(
		t.operate('set-force', 'other', 'Other Police', 'new.example.com')
	).rejects.toThrow('Aldren Constabulary')
	await expect(
		t.operate('set-force', 'aldren', 'new.example.com')
	).rejects.toThrow('Give an id, a name')

	await t.call(coordinator, editScheme, {
		params,
		body: { forceArea: 'aldren' }
	})
	await t.operate('remove-force', 'aldren')
	expect(
		(await t.call(coordinator, listMySchemes)).items[0]?.scheme.forceArea
	).toBeNull()
	await expect(t.operate('remove-force', 'aldren')).rejects.toThrow(
		'No force'
	)
})

import { expect, test } from 'vitest'

import { createInvite, redeemInvite } from '@crime-watch/contract/invites'
import {
	createPreset,
	deletePreset,
	listPresets,
	setRoleDefaults,
	updatePreset
} from '@crime-watch/contract/presets'
import { STARTING_DEFAULTS } from '@crime-watch/contract/roles'

import { newPerson } from '#test/cast'
import { managedCast } from '#test/members'
import { startTestServer } from '#test/server'

const t = await startTestServer()

async function withSecretary() {
	const cast = await managedCast(t)
	const { id } = await t.call(cast.coordinator, createPreset, {
		params: cast.params,
		body: {
			name: 'Secretary',
			permissions: ['meeting_manage', 'files_upload']
		}
	})
	await cast.patch(cast.coordinator, cast.member, { presetId: id })
	return { ...cast, preset: { ...cast.params, presetId: id } }
}

test('a preset gives its permissions and its name as a title, until the role changes', async () => {
	const { params, coordinator, member, patch, read } = await withSecretary()
	expect(await read(member)).toMatchObject({
		title: 'Secretary',
		permissions: ['meeting_manage', 'files_upload']
	})
	expect((await t.call(member, listPresets, { params })).items).toMatchObject(
		[{ holders: 1 }]
	)
	await patch(coordinator, member, { role: 'authority' })
	expect((await read(member)).title).toBeNull()
})

test('holders follow a change to a preset but keep their own exceptions', async () => {
	const { coordinator, member, patch, read, preset } = await withSecretary()
	await patch(coordinator, member, { give: ['post_urgent'] })
	const edit = () =>
		t.send(coordinator, updatePreset, {
			params: preset,
			body: {
				name: 'Clerk',
				permissions: ['meeting_manage', 'vote_create'],
				version: 0
			}
		})
	await edit()
	const permissions = ['post_urgent', 'meeting_manage', 'vote_create']
	expect(await read(member)).toMatchObject({ title: 'Clerk', permissions })
	expect((await edit()).error.code).toBe('edited_elsewhere')

	await t.call(coordinator, deletePreset, { params: preset })
	expect(await read(member)).toMatchObject({ title: null, permissions })
})

test('a reinstated holder does not get back what their preset has since lost', async () => {
	const { coordinator, member, patch, read, preset } = await withSecretary()
	await patch(coordinator, member, { status: 'removed' })
	await t.call(coordinator, updatePreset, {
		params: preset,
		body: { name: 'Secretary', permissions: ['files_upload'] }
	})
	await patch(coordinator, member, { status: 'active' })
	expect(await read(member)).toMatchObject({
		title: 'Secretary',
		permissions: ['files_upload']
	})
})

test('a name must be new to the scheme, and no role’s', async () => {
	const { params, coordinator, manager } = await withSecretary()
	const status = async (name: string, who = coordinator) =>
		(
			await t.send(who, createPreset, {
				params,
				body: { name, permissions: [] }
			})
		).status
	expect(await status(' SECRETARY ')).toBe(409)
	expect(await status('coordinator')).toBe(400)
	expect(await status('Door staff', manager)).toBe(403)
})

test('another scheme’s preset cannot be applied', async () => {
	const { preset } = await withSecretary()
	const { coordinator, member, patch } = await managedCast(t)
	expect(
		(await patch(coordinator, member, { presetId: preset.presetId })).status
	).toBe(404)
})

test('new defaults reach newcomers and changes of role, and nobody else', async () => {
	const { params, coordinator, authority, member, patch, read } =
		await managedCast(t)
	expect(
		await t.call(coordinator, setRoleDefaults, {
			params,
			body: { member: ['vote_create'] }
		})
	).toEqual({
		authority: STARTING_DEFAULTS.authority,
		member: ['vote_create']
	})
	const newcomer = await newPerson(t)
	const { code } = await t.call(coordinator, createInvite, {
		params,
		body: { email: newcomer.email, role: 'member' }
	})
	expect(
		(await t.call(newcomer, redeemInvite, { body: { code } })).membership
			.permissions
	).toEqual(['vote_create'])
	expect(
		(await patch(coordinator, authority, { role: 'member' })).body
			.permissions
	).toEqual(['vote_create'])
	expect((await read(member)).permissions).toEqual(STARTING_DEFAULTS.member)
})

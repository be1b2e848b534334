import { z } from 'zod'

import { id, line, version } from './fields.ts'
import { permission, permissions, roleDefaults } from './roles.ts'
import { route } from './route.ts'

export const PRESET_LIMITS = { name: 40, each: 30 } as const

/** A named set of permissions, which its holders show as their title. */
const preset = z.object({
	id,
	schemeId: id,
	name: z.string(),
	permissions: z.array(permission),
	version
})
export type Preset = z.infer<typeof preset>

const presetFields = z.object({
	name: line(PRESET_LIMITS.name).min(1),
	permissions
})

export const listPresets = route({
	method: 'GET',
	path: '/schemes/:schemeId/presets',
	summary: 'The scheme’s presets, and what each role gets on joining',
	access: 'member',
	topics: ['presets', 'members'],
	reply: z.object({
		items: z.array(preset.extend({ holders: z.number() })),
		next: z.null(),
		roleDefaults
	})
})

export const createPreset = route({
	method: 'POST',
	path: '/schemes/:schemeId/presets',
	summary: 'Name a set of permissions',
	access: 'runScheme',
	logs: true,
	topics: ['presets'],
	body: presetFields,
	reply: preset
})

export const updatePreset = route({
	method: 'PUT',
	path: '/schemes/:schemeId/presets/:presetId',
	summary: 'Change a preset; its holders gain and lose what it does',
	access: 'runScheme',
	logs: true,
	topics: ['presets', 'members'],
	body: presetFields.extend({ version: version.optional() }),
	reply: preset
})

export const deletePreset = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/presets/:presetId',
	summary: 'Delete a preset; its holders keep their permissions',
	access: 'runScheme',
	logs: true,
	topics: ['presets', 'members']
})

export const setRoleDefaults = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/role-defaults',
	summary: 'Change what a role gets on joining',
	access: 'runScheme',
	logs: true,
	topics: ['presets'],
	body: roleDefaults.partial(),
	reply: roleDefaults
})

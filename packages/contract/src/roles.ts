import { z } from 'zod'

export const ROLES = ['coordinator', 'authority', 'member'] as const
export const role = z.enum(ROLES)
export type Role = z.infer<typeof role>

export const ROLE_LABELS: Record<Role, string> = {
	coordinator: 'Coordinator',
	authority: 'Authority',
	member: 'Member'
}

export const ROLE_MEANINGS: Record<Role, string> = {
	coordinator: 'Runs the scheme and holds every permission.',
	authority:
		'Police or council. Posts alerts, approves gallery entries and reads reports.',
	member: 'Owner or staff of a business in the scheme.'
}

/** The role as it reads in a sentence: "as an Authority". */
export function aRole(name: Role): string {
	return `${name === 'authority' ? 'an' : 'a'} ${ROLE_LABELS[name]}`
}

export const PERMISSIONS = [
	'post_urgent',
	'gallery_edit',
	'incident_manage',
	'meeting_manage',
	'vote_create',
	'member_manage',
	'files_upload'
] as const
export const permission = z.enum(PERMISSIONS)
export type Permission = z.infer<typeof permission>

export const permissions = z
	.array(permission)
	.max(50)
	.overwrite(given => PERMISSIONS.filter(name => given.includes(name)))

export const PERMISSION_WORDS: Record<
	Permission,
	{ label: string; meaning: string }
> = {
	post_urgent: {
		label: 'Urgent posts',
		meaning: 'Can mark a post as urgent, or send it to all schemes.'
	},
	gallery_edit: {
		label: 'Add to the gallery',
		meaning: 'Can propose a gallery entry for approval.'
	},
	incident_manage: {
		label: 'Manage incidents',
		meaning: 'Can change the status of an incident.'
	},
	meeting_manage: {
		label: 'Manage meetings',
		meaning: 'Can schedule, edit and cancel meetings.'
	},
	vote_create: {
		label: 'Open votes',
		meaning: 'Can put a question to a vote.'
	},
	member_manage: {
		label: 'Manage members',
		meaning: 'Can invite and manage Members, and see contact details.'
	},
	files_upload: {
		label: 'Upload files',
		meaning: 'Can add to the file library.'
	}
}

/** What each role gets on joining. A Coordinator always holds everything. */
export const roleDefaults = z.object({
	authority: permissions,
	member: permissions
})
export type RoleDefaults = z.infer<typeof roleDefaults>

export const STARTING_DEFAULTS: RoleDefaults = {
	authority: [
		'post_urgent',
		'gallery_edit',
		'incident_manage',
		'files_upload'
	],
	member: ['gallery_edit', 'files_upload']
}

export function defaultPermissions(
	name: Role,
	defaults: RoleDefaults
): Permission[] {
	return name === 'coordinator' ? [...PERMISSIONS] : defaults[name]
}

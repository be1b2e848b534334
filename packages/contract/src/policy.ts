import {
	PERMISSION_WORDS,
	type Permission,
	type Role,
	type RoleDefaults,
	aRole,
	defaultPermissions
} from './roles.ts'

export interface Grant {
	role: Role
	permissions: readonly Permission[]
}

/** What the policy needs to know of a person in one scheme. */
export interface Holder extends Grant {
	advisersOnly: boolean
}

/** One person's grant, as the actor or the subject of a change. */
export interface Party extends Grant {
	userId: string | null
	/** Set on a subject who manages a premises. */
	premisesManager?: boolean
}

/**
 * A rule is data, so that the server can also turn it into SQL. Coordinators
 * pass every rule; anyone else needs one of `roles` or the `permission`.
 */
export interface Rule {
	/** Completes "Only a Coordinator can …". */
	to: string
	roles?: readonly Role[]
	permission?: Permission
	/** A decision, which Authorities leave to others under "advisers only". */
	decides?: true
}

export const RULES = {
	postUrgent: { to: 'mark a post as urgent', permission: 'post_urgent' },
	postToAll: { to: 'post to all schemes', permission: 'post_urgent' },
	pinPosts: { to: 'pin posts', roles: ['authority'] },
	takeDownPosts: { to: 'take down other people’s posts' },
	proposeGallery: {
		to: 'propose a gallery entry',
		permission: 'gallery_edit'
	},
	approveGallery: {
		to: 'approve or change gallery entries',
		roles: ['authority'],
		decides: true
	},
	manageIncidents: {
		to: 'change an incident’s status',
		permission: 'incident_manage'
	},
	manageMeetings: {
		to: 'schedule, edit or cancel meetings',
		permission: 'meeting_manage'
	},
	openVotes: { to: 'open a vote', permission: 'vote_create' },
	castBallot: { to: 'vote', roles: ['authority', 'member'], decides: true },
	uploadFiles: { to: 'add to the file library', permission: 'files_upload' },
	manageMembers: {
		to: 'invite and manage members',
		permission: 'member_manage'
	},
	readReports: { to: 'read the scheme’s reports', roles: ['authority'] },
	runScheme: { to: 'change how the scheme is run' }
} as const satisfies Record<string, Rule>

export type Ability = keyof typeof RULES

/** Why the holder may not do this, as a sentence, or null if they may. */
export function whyNot(holder: Holder, ability: Ability): string | null {
	const rule: Rule = RULES[ability]
	if (holder.role === 'coordinator') return null
	if (rule.decides && holder.advisersOnly && holder.role === 'authority')
		return `In this scheme Authorities are advisers only, so you cannot ${rule.to}.`
	if (rule.permission)
		return holder.permissions.includes(rule.permission)
			? null
			: `You need the “${PERMISSION_WORDS[rule.permission].label}” permission to ${rule.to}. Ask a Coordinator.`
	if (rule.roles?.includes(holder.role)) return null
	const allowed = (['coordinator', ...(rule.roles ?? [])] as const).map(aRole)
	return `Only ${allowed.join(' or ')} can ${rule.to}.`
}

export function may(holder: Holder, ability: Ability): boolean {
	return whyNot(holder, ability) === null
}

/** Why the actor may not change this person's membership at all. */
export function whyNotManage(
	actor: Party & Holder,
	subject: Party
): string | null {
	if (actor.role === 'coordinator') return null
	const refusal = whyNot(actor, 'manageMembers')
	if (refusal) return refusal
	if (actor.userId === subject.userId)
		return 'You cannot change your own membership. Ask a Coordinator.'
	if (subject.role !== 'member')
		return `Only a Coordinator can manage ${aRole(subject.role)}.`
	return subject.premisesManager
		? 'Only a Coordinator can manage a premises manager.'
		: null
}

/**
 * The ceiling: why the actor may not move someone from the permissions in
 * `before` to this grant. Pass nothing for a newcomer or a reinstatement.
 */
export function whyNotGrant(
	actor: Grant,
	grant: Grant,
	before: readonly Permission[] = []
): string | null {
	if (actor.role === 'coordinator') return null
	if (grant.role !== 'member')
		return `Only a Coordinator can make someone ${aRole(grant.role)}.`
	const beyond = [...grant.permissions, ...before].find(
		name =>
			grant.permissions.includes(name) !== before.includes(name) &&
			!actor.permissions.includes(name)
	)
	return beyond
		? `You cannot give or take away “${PERMISSION_WORDS[beyond].label}”, because you do not hold it yourself.`
		: null
}

/** A role's defaults, cut down to what the actor could give. */
export function startingPermissions(
	actor: Grant,
	role: Role,
	defaults: RoleDefaults
): Permission[] {
	return defaultPermissions(role, defaults).filter(name =>
		actor.permissions.includes(name)
	)
}

export const LAST_COORDINATOR =
	'A scheme must always have an active Coordinator with no end date. Make someone else a Coordinator first.'

import { z } from 'zod'

import {
	flag,
	id,
	instant,
	instantInput,
	line,
	search,
	version
} from './fields.ts'
import { barrier, membership, membershipStatus } from './membership.ts'
import { pageOf, pageQuery } from './paging.ts'
import { badge, person } from './people.ts'
import { workplace } from './premises.ts'
import { permission, permissions, role } from './roles.ts'
import { route } from './route.ts'

export const MEMBER_LIMITS = {
	reason: 300,
	bulk: 200,
	/** After this long a person counts as not seen lately. */
	unseenDays: 30,
	endWarningDays: 7
} as const

/** A row of the directory. An invited row has the invitation's id and no user. */
const member = membership.extend({
	userId: id.nullable(),
	displayName: z.string(),
	photoId: id.nullable(),
	badge: badge.nullable(),
	presetId: id.nullable(),
	/** The name of their preset. */
	title: z.string().nullable(),
	premises: z.array(workplace),
	// The rest are given only to those who manage members.
	email: z.string().optional(),
	lastSeenAt: instant.optional(),
	awaitingApproval: z.boolean().optional()
})
export type Member = z.infer<typeof member>

/** A member, with why they have access or do not. */
export const memberDetail = member.extend({
	userId: id,
	/** What they typed in their own profile, which attaches them to nothing. */
	profilePremises: z.string().nullable(),
	invitedBy: person.nullable(),
	// The rest are given only to those who manage members.
	barrier: barrier.nullish(),
	agreedAt: instant.nullish(),
	leftSuspended: z.boolean().optional()
})
export type MemberDetail = z.infer<typeof memberDetail>

const memberFilter = z.object({
	q: search.optional(),
	status: membershipStatus.optional(),
	role: role.optional(),
	permission: permission.optional(),
	premisesId: id.optional(),
	unseen: flag.optional(),
	/** Only those who wait for the caller to confirm who they are. */
	awaiting: flag.optional()
})
export type MemberFilter = z.infer<typeof memberFilter>

export const statusReason = line(MEMBER_LIMITS.reason)

export const memberEdit = z
	.object({
		role,
		permissions,
		/** Brings its permissions, unless others are given with it. */
		presetId: id.nullable(),
		status: membershipStatus.exclude(['invited']),
		reason: statusReason,
		suspendedUntil: instantInput.nullable(),
		endsAt: instantInput.nullable(),
		/** Adds and takes these, leaving the person's other permissions alone. */
		give: permissions,
		take: permissions
	})
	.partial()
export type MemberEdit = z.infer<typeof memberEdit>

export const listMembers = route({
	method: 'GET',
	path: '/schemes/:schemeId/members',
	summary: 'The scheme’s members, by name',
	access: 'member',
	topics: ['members'],
	query: pageQuery.extend(memberFilter.shape),
	reply: pageOf(member)
})

const memberCounts = z.object({
	/** Everyone whom the directory lists when no status is asked for. */
	listed: z.number(),
	status: z.record(membershipStatus, z.number()),
	/** Each in place of the role asked for. */
	role: z.record(role, z.number()),
	permission: z.record(permission, z.number()),
	unseen: z.number(),
	awaiting: z.number()
})
export type MemberCounts = z.infer<typeof memberCounts>

export const countMembers = route({
	method: 'GET',
	path: '/schemes/:schemeId/member-counts',
	summary: 'How many people each of the directory’s filters would show',
	access: 'member',
	topics: ['members', 'invites'],
	query: memberFilter.pick({ q: true, role: true, premisesId: true }),
	reply: memberCounts
})

export const exportMembers = route({
	method: 'GET',
	path: '/schemes/:schemeId/members.csv',
	summary: 'The directory as a spreadsheet',
	access: 'manageMembers',
	logs: true,
	topics: [],
	query: memberFilter,
	reply: 'text/csv'
})

export const listAccess = route({
	method: 'GET',
	path: '/schemes/:schemeId/access',
	summary: 'Who can see the gallery at this moment, and why',
	access: 'manageMembers',
	topics: ['members', 'agreement'],
	query: pageQuery.extend({
		q: search.optional(),
		/** Lists instead the members who cannot. */
		keptOut: flag.default(false)
	}),
	reply: pageOf(memberDetail).extend({
		admitted: z.number(),
		keptOut: z.number()
	})
})

export const getMember = route({
	method: 'GET',
	path: '/schemes/:schemeId/members/:membershipId',
	summary: 'One member',
	access: 'member',
	topics: ['members'],
	reply: memberDetail
})

const historyEntry = z.object({
	id,
	at: instant,
	/** Who did what, as a sentence. */
	text: z.string(),
	/** What differed afterwards, such as "Role: Member to Authority". */
	changes: z.array(z.string())
})

export const listMemberHistory = route({
	method: 'GET',
	path: '/schemes/:schemeId/members/:membershipId/history',
	summary: 'Every change to a membership, for its holder and for managers',
	access: 'member',
	topics: ['members'],
	query: pageQuery,
	reply: pageOf(historyEntry)
})

export const updateMember = route({
	method: 'PATCH',
	path: '/schemes/:schemeId/members/:membershipId',
	summary: 'Change a member’s role, permissions, status or end date',
	access: 'manageMembers',
	logs: true,
	topics: ['members'],
	body: memberEdit.extend({ version: version.optional() }),
	reply: membership
})

export const removeMember = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/members/:membershipId',
	summary: 'Remove a member, or leave the scheme',
	access: 'enrolled',
	logs: true,
	topics: ['members'],
	reply: membership
})

const bulkResult = z.object({
	membershipId: id,
	outcome: z.enum(['changed', 'unchanged', 'refused']),
	/** Why it was refused. */
	reason: z.string().nullable()
})
export type BulkResult = z.infer<typeof bulkResult>

export const updateMembers = route({
	method: 'POST',
	path: '/schemes/:schemeId/members/bulk',
	summary: 'Make one change to several members, with a result for each',
	access: 'manageMembers',
	logs: true,
	topics: ['members'],
	body: z.object({
		membershipIds: z.array(id).min(1).max(MEMBER_LIMITS.bulk),
		edit: memberEdit
	}),
	reply: z.object({ items: z.array(bulkResult) })
})

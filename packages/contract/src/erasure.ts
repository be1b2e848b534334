import { z } from 'zod'

import { password } from './auth.ts'
import { id, instant } from './fields.ts'
import { shift } from './london.ts'
import { person } from './people.ts'
import { route } from './route.ts'

export const DELETION_DAYS = 30

/** When an account is erased, whoever has yet to confirm. */
export function deletionDue(requestedAt: string): string {
	return shift(requestedAt, { days: DELETION_DAYS })
}

export const exportMyData = route({
	method: 'GET',
	path: '/me/export',
	summary: 'What is held about the caller, in named sections',
	access: 'user',
	logs: true,
	topics: [],
	reply: z.record(z.string(), z.unknown())
})

/** A phone holds the whole archive in memory to save it. */
export const ARCHIVE_FILES_MB = 100

export const exportMyArchive = route({
	method: 'GET',
	path: '/me/export.zip',
	summary: 'The same sections, with the files that the caller uploaded',
	access: 'user',
	logs: true,
	topics: [],
	reply: 'application/zip'
})

const deletionState = z.object({
	requestedAt: instant.nullable(),
	/** The schemes that are asked to confirm, or would be. */
	schemes: z.array(
		z.object({ id, name: z.string(), confirmedAt: instant.nullable() })
	)
})
export type DeletionState = z.infer<typeof deletionState>

export const getDeletion = route({
	method: 'GET',
	path: '/me/deletion',
	summary:
		'Whether the caller has asked to be deleted, and who has confirmed',
	access: 'user',
	topics: ['me', 'schemes'],
	reply: deletionState
})

export const requestDeletion = route({
	method: 'POST',
	path: '/me/deletion',
	summary: 'Ask for the caller’s account to be deleted',
	access: 'user',
	logs: true,
	topics: ['me'],
	body: z.object({ password })
})

export const cancelDeletion = route({
	method: 'DELETE',
	path: '/me/deletion',
	summary: 'Keep the caller’s account after all',
	access: 'user',
	logs: true,
	topics: ['me']
})

const deletionRequest = z.object({
	membershipId: id,
	person,
	requestedAt: instant
})
export type DeletionRequest = z.infer<typeof deletionRequest>

export const listDeletions = route({
	method: 'GET',
	path: '/schemes/:schemeId/deletions',
	summary: 'The deletion requests that this scheme has yet to confirm',
	access: 'runScheme',
	topics: ['members'],
	reply: z.object({ items: z.array(deletionRequest), next: z.null() })
})

export const confirmDeletion = route({
	method: 'POST',
	path: '/schemes/:schemeId/deletions/:membershipId/confirm',
	summary: 'Confirm a deletion. The last confirmation erases the account',
	access: 'runScheme',
	logs: true,
	topics: ['members', 'schemes']
})

import { z } from 'zod'

import { attachment } from './attachments.ts'
import { id, instant } from './fields.ts'
import { pageOf, pageQuery } from './paging.ts'
import { person } from './people.ts'
import { type Holder, may } from './policy.ts'
import { route } from './route.ts'

const libraryFile = z.object({
	id,
	schemeId: id,
	attachment,
	addedBy: person,
	createdAt: instant
})
export type LibraryFile = z.infer<typeof libraryFile>

export function whyNotRemoveFile(
	holder: Holder,
	isOwn: boolean
): string | null {
	return isOwn || may(holder, 'runScheme')
		? null
		: 'Only a Coordinator can remove a file that someone else added.'
}

export const listFiles = route({
	method: 'GET',
	path: '/schemes/:schemeId/files',
	summary: 'The scheme’s file library, newest first',
	access: 'member',
	topics: ['files'],
	query: pageQuery,
	reply: pageOf(libraryFile)
})

export const addFile = route({
	method: 'POST',
	path: '/schemes/:schemeId/files',
	summary: 'Put an upload in the library',
	access: 'uploadFiles',
	logs: true,
	topics: ['files'],
	body: z.object({ attachmentId: id }),
	reply: libraryFile
})

export const removeFile = route({
	method: 'DELETE',
	path: '/schemes/:schemeId/files/:fileId',
	summary: 'Remove a file from the library',
	access: 'member',
	logs: true,
	topics: ['files']
})

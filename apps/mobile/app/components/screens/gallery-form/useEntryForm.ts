import type { z } from 'zod'

import {
	type EntryFields,
	type GalleryEntry,
	createEntry,
	editEntry
} from '@crime-watch/contract/gallery'
import { londonDay } from '@crime-watch/contract/london'

import { useEditVersion } from '@/hooks/useEditVersion'
import { type SchemaForm, useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { galleryEntrySchema } from '@/schemas/gallery-entry.schema'
import { findPicked } from '@/services/files/picked.service'
import { uploadPicked } from '@/services/files/upload.service'

export type EntryForm = SchemaForm<
	z.input<typeof createEntry.body>,
	EntryFields
>

/** Edits the entry given, or else adds one and opens it. */
export function useEntryForm(entry?: GalleryEntry): EntryForm {
	const stack = useStack()
	const { schemeId } = useScheme()
	const [create] = useWrite(createEntry)
	const [edit] = useWrite(editEntry)
	const version = useEditVersion(entry?.version)
	return useSchemaForm({
		schema: galleryEntrySchema,
		defaults: {
			kind: entry?.kind ?? 'ban',
			name: entry?.name ?? '',
			alias: entry?.alias ?? '',
			reason: entry?.reason ?? '',
			photoIds: entry?.photoIds ?? [],
			venues: entry?.venues ?? [],
			banStart: entry?.banStart ?? londonDay(new Date()),
			banEnd: entry?.banEnd ?? null
		},
		onSubmit: async fields => {
			// A photo erased since the form opened is no longer on show in it.
			const photoIds = fields.photoIds.filter(
				id => findPicked(id) ?? entry?.photoIds.includes(id)
			)
			const body = await uploadPicked({ ...fields, photoIds }, schemeId)
			if (entry) {
				await edit({
					params: { schemeId, entryId: entry.id },
					body: { ...body, version: version() }
				})
				return stack.goBack()
			}
			const { id } = await create({ params: { schemeId }, body })
			stack.replace('GalleryEntry', { schemeId, entryId: id })
		}
	})
}

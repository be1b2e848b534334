import type { ReactNode } from 'react'
import type { FieldPath } from 'react-hook-form'

import type { Attachment } from '@crime-watch/contract/attachments'
import { POST_LIMITS } from '@crime-watch/contract/posts'

import { AttachmentsField } from '@/components/ui/field/AttachmentsField'
import { TextField } from '@/components/ui/field/TextField'

import type { SchemaForm } from '@/hooks/useSchemaForm'

interface Words {
	title?: string
	body?: string
	attachmentIds?: string[]
}

interface Props<Values extends Words, Parsed> {
	form: SchemaForm<Values, Parsed>
	existing?: readonly Attachment[]
}

/** What a post says, whether it is new, edited or for several schemes. */
export function PostFields<Values extends Words, Parsed>({
	form,
	existing
}: Props<Values, Parsed>): ReactNode {
	const at = (name: keyof Words) => ({
		form,
		name: name as FieldPath<Values>
	})
	return (
		<>
			<TextField {...at('title')} label='Title' />
			<TextField {...at('body')} label='Message' kind='prose' />
			<AttachmentsField
				{...at('attachmentIds')}
				label='Attachments'
				most={POST_LIMITS.attachments}
				existing={existing}
			/>
		</>
	)
}

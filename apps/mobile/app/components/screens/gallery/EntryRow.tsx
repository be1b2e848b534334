import type { ReactNode } from 'react'

import type { GalleryEntry } from '@crime-watch/contract/gallery'

import { Row } from '@/components/ui/list/Row'

import { EntryPhoto } from './EntryPhoto'
import { EntryTags } from './EntryTags'
import { sayTerm } from './describe-entry'

interface Props {
	entry: GalleryEntry
	/** In place of the entry's one date. */
	preview?: string
	onPress?: () => unknown
	/** Buttons beneath the row. */
	children?: ReactNode
}

/** An entry in a list. */
export function EntryRow({ entry, ...row }: Props): ReactNode {
	const { name, alias, cover } = entry
	return (
		<Row
			avatar={
				<EntryPhoto cover={cover} className='h-16 w-16 rounded-md' />
			}
			title={alias ? `${name} “${alias}”` : name}
			preview={sayTerm(entry)}
			tags={<EntryTags entry={entry} />}
			{...row}
		/>
	)
}

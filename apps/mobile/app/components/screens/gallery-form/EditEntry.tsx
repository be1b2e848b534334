import type { ReactNode } from 'react'

import { openEntry } from '@crime-watch/contract/gallery'
import type { Params } from '@crime-watch/contract/route'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'

import { EntryEditor } from './EntryEditor'

export function EditEntry(params: Params<typeof openEntry>): ReactNode {
	const read = useRead(openEntry, { params })
	if (read.data) return <EntryEditor entry={read.data} />
	return (
		<Page title='Edit entry'>
			<Loaded read={read}>{() => null}</Loaded>
		</Page>
	)
}

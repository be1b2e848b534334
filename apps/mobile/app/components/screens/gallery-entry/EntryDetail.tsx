import type { ReactNode } from 'react'

import type { OpenedEntry } from '@crime-watch/contract/gallery'

import { useScheme } from '@/hooks/useScheme'

import { EntryBody } from './EntryBody'
import { EntryShares } from './EntryShares'
import { LinkedIncidents } from './LinkedIncidents'

export function EntryDetail({ entry }: { entry: OpenedEntry }): ReactNode {
	const { may } = useScheme(entry.schemeId)
	const shareable = !entry.source && entry.status !== 'pending'
	return (
		<>
			<EntryBody entry={entry} />
			<LinkedIncidents entry={entry} />
			{shareable && may('approveGallery') && (
				<EntryShares entry={entry} />
			)}
		</>
	)
}

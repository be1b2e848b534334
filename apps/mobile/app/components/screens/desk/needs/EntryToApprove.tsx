import type { ReactNode } from 'react'
import { View } from 'react-native'

import { openEntry } from '@crime-watch/contract/gallery'

import { DetailActions } from '@/components/layout/table/DetailActions'
import { Loaded } from '@/components/ui/Loaded'
import { Button } from '@/components/ui/button/Button'

import { skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

import { ApproveButton } from '../../gallery-entry/ApproveButton'
import { EntryBody } from '../../gallery-entry/EntryBody'
import { EntryMenu } from '../../gallery-entry/EntryMenu'
import { DataNotice } from '../../gallery/DataNotice'
import type { useGalleryVisit } from '../../gallery/useGalleryVisit'

export type Visit = ReturnType<typeof useGalleryVisit>

interface Props {
	entryId: string
	/** The screen's, so that one notice serves a run of approvals. */
	visit: Visit
	onRemoved: () => void
}

export function EntryToApprove({
	entryId,
	visit,
	onRemoved
}: Props): ReactNode {
	const { schemeId } = useScheme()
	const read = useRead(
		openEntry,
		visit.accepted ? { params: { schemeId, entryId } } : skip
	)
	if (!visit.accepted)
		return (
			<>
				<DataNotice />
				<Button label='I understand' onPress={visit.accept} />
			</>
		)
	return (
		<Loaded read={read}>
			{entry => (
				<>
					<EntryBody entry={entry} />
					<DetailActions>
						<View className='flex-row items-start gap-1'>
							<View className='flex-1'>
								<ApproveButton entry={entry} />
							</View>
							<EntryMenu entry={entry} onRemoved={onRemoved} />
						</View>
					</DetailActions>
				</>
			)}
		</Loaded>
	)
}

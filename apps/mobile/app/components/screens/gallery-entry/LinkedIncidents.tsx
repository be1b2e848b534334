import type { ReactNode } from 'react'

import type { GalleryEntry } from '@crime-watch/contract/gallery'
import { listIncidents } from '@crime-watch/contract/incidents'

import { Card } from '@/components/ui/Card'
import { LoadFailure } from '@/components/ui/LoadFailure'
import { Section } from '@/components/ui/Section'
import { Spinner } from '@/components/ui/Spinner'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useList } from '@/hooks/useList'
import { useStack } from '@/hooks/useStack'

import { IncidentRow } from '../incidents/IncidentRow'

const AT_A_TIME = 10

export function LinkedIncidents({ entry }: { entry: GalleryEntry }): ReactNode {
	const { id, schemeId } = entry
	const stack = useStack()
	const list = useList(listIncidents, {
		params: { schemeId },
		query: { galleryEntryId: id, limit: AT_A_TIME }
	})
	return (
		<Section title='Linked incidents'>
			{list.items.length > 0 ? (
				<Card rows>
					{list.items.map(incident => (
						<IncidentRow
							key={incident.id}
							incident={incident}
							onPress={() =>
								stack.push('IncidentDetail', {
									schemeId,
									incidentId: incident.id
								})
							}
						/>
					))}
				</Card>
			) : list.error ? (
				<LoadFailure error={list.error} onRetry={list.refresh} />
			) : list.isLoading ? (
				<Spinner />
			) : (
				<Text tone='quiet'>No incident is linked to this entry.</Text>
			)}
			{list.hasMore && (
				<Button
					label='Show more'
					variant='quiet'
					busy={list.isLoadingMore}
					onPress={list.loadMore}
				/>
			)}
		</Section>
	)
}

import Link2 from 'lucide-react-native/icons/link-2'
import { type ReactNode, useState } from 'react'

import type { GalleryEntry } from '@crime-watch/contract/gallery'
import { listShares } from '@crime-watch/contract/gallery-sharing'

import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

import { ShareRow } from './ShareRow'
import { ShareSheet } from './ShareSheet'

/** For the approvers of the entry's own scheme. */
export function EntryShares({ entry }: { entry: GalleryEntry }): ReactNode {
	const { schemeId } = entry
	const params = { schemeId, entryId: entry.id }
	const stack = useStack()
	const { may } = useScheme(schemeId)
	const offline = useNeedsConnection()
	const read = useRead(listShares, { params })
	const [sharing, setSharing] = useState(false)
	const active = entry.status === 'active'
	if (!active && !read.data?.items.length) return null

	return (
		<Section
			title='Sharing'
			action={
				may('runScheme')
					? {
							label: 'Linked schemes',
							onPress: () => stack.navigate('Links', { schemeId })
						}
					: undefined
			}
		>
			<Loaded read={read}>
				{({ items, offered }) => (
					<>
						{items.length > 0 ? (
							<Card rows>
								{items.map(share => (
									<ShareRow
										key={share.id}
										params={params}
										share={share}
									/>
								))}
							</Card>
						) : (
							<Text tone='quiet'>
								Only this scheme sees this entry.
								{offered.length === 0 &&
									' To share it, the Coordinators at both ends of a link must switch on gallery sharing.'}
							</Text>
						)}
						{offered.length > 0 && (
							<Button
								label='Share with a linked scheme'
								icon={Link2}
								variant='outline'
								whyNot={offline}
								onPress={() => setSharing(true)}
							/>
						)}
						{sharing && (
							<ShareSheet
								params={params}
								offered={offered}
								onClose={() => setSharing(false)}
							/>
						)}
					</>
				)}
			</Loaded>
		</Section>
	)
}

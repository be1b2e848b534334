import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import { type ReactNode, useState } from 'react'

import type { GalleryEntry } from '@crime-watch/contract/gallery'

import { Card } from '@/components/ui/Card'
import { Button } from '@/components/ui/button/Button'
import { FieldFrame } from '@/components/ui/field/FieldFrame'

import { EntryRow } from '../gallery/EntryRow'
import { useInsideGallery } from '../gallery/useGalleryVisit'
import { EntrySheet } from './EntrySheet'

interface Props {
	onChange: (entryId: string | null) => void
}

export function EntryLinkField({ onChange }: Props): ReactNode {
	const [entry, setEntry] = useState<GalleryEntry | null>(null)
	const [choosing, setChoosing] = useState(false)
	useInsideGallery(entry !== null)

	function choose(chosen: GalleryEntry | null): void {
		setEntry(chosen)
		setChoosing(false)
		onChange(chosen?.id ?? null)
	}

	return (
		<FieldFrame label='Someone in the gallery (optional)'>
			{entry ? (
				<Card rows>
					<EntryRow entry={entry}>
						<Button
							label='Remove link'
							variant='outline'
							onPress={() => choose(null)}
						/>
					</EntryRow>
				</Card>
			) : (
				<Button
					label='Link a gallery entry'
					icon={SquareUserRound}
					variant='outline'
					onPress={() => setChoosing(true)}
				/>
			)}
			{choosing && (
				<EntrySheet
					onChoose={choose}
					onClose={() => setChoosing(false)}
				/>
			)}
		</FieldFrame>
	)
}

import Columns3 from 'lucide-react-native/icons/columns-3'
import { type ReactNode, useState } from 'react'

import {
	COLUMN_LABELS,
	type ListPreview
} from '@crime-watch/contract/contact-lists'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { counted } from '@/utils/words'

interface Props {
	preview: ListPreview
}

export function HowItWasRead({
	preview: { columns, notes }
}: Props): ReactNode {
	const [open, setOpen] = useState(false)
	if (columns.length === 0) return null
	const used = columns.flatMap(({ use }) => (use ? COLUMN_LABELS[use] : []))
	const guessed = columns.every(({ heading }) => heading === null)
	const summary = [
		`${guessed ? 'Guessed: ' : ''}${used.join(', ') || 'No column was recognised'}.`,
		notes.length > 0 && `${counted(notes.length, 'part')} left out.`
	]

	return (
		<>
			<Card rows>
				<Row
					icon={Columns3}
					title='How the columns were read'
					preview={summary.filter(Boolean).join(' ')}
					onPress={() => setOpen(true)}
				/>
			</Card>
			<Sheet
				title='How the columns were read'
				open={open}
				onClose={() => setOpen(false)}
			>
				<Card rows>
					{columns.map(({ heading, sample, use }, index) => (
						<Row
							key={index}
							title={heading ?? 'No heading'}
							preview={sample}
							trailing={
								<Tag
									label={
										use ? COLUMN_LABELS[use] : 'Not used'
									}
									tone={use ? 'accent' : 'quiet'}
								/>
							}
						/>
					))}
				</Card>
				{notes.map(note => (
					<Notice key={note}>{note}</Notice>
				))}
				<Text variant='small' tone='quiet'>
					To change this, head your columns Email, Name, Role and
					Premises, and start again. Premises that the scheme does not
					have yet are added to it.
				</Text>
			</Sheet>
		</>
	)
}

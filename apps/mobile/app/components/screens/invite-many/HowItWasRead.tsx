import Columns3 from 'lucide-react-native/icons/columns-3'
import { type ReactNode, useState } from 'react'

import {
	COLUMN_LABELS,
	NO_EMAIL_COLUMN,
	columnUse
} from '@crime-watch/contract/contact-lists'

import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { FieldFrame } from '@/components/ui/field/FieldFrame'
import { Select } from '@/components/ui/field/Select'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { counted } from '@/utils/words'

import { type Reading, reassign } from './draft'
import { useListReader } from './useListReader'

interface Props {
	reading: Reading
	busy: boolean
	onRead: (reading: Reading) => void
}

const USES = [
	...columnUse.options.map(value => ({ value, label: COLUMN_LABELS[value] })),
	{ value: 'none', label: 'Not used' }
] as const

export function HowItWasRead({
	reading: {
		body,
		query: { sheet },
		preview: { columns, notes }
	},
	busy,
	onRead
}: Props): ReactNode {
	const readList = useListReader()
	const [open, setOpen] = useState(false)
	const [chosen, setChosen] = useState(columns)
	const used = columns.flatMap(({ use }) => (use ? COLUMN_LABELS[use] : []))
	const guessed = columns.every(({ heading }) => heading === null)
	const summary = [
		`${guessed ? 'Guessed: ' : ''}${used.join(', ') || 'No column was recognised'}.`,
		notes.length > 0 && `${counted(notes.length, 'title line')} left out.`
	]

	const changed = chosen.some(({ use }, at) => use !== columns[at]?.use)
	const query = Object.fromEntries(
		chosen.flatMap(({ use, index }) => (use ? [[use, index]] : []))
	)

	function close(): void {
		setOpen(false)
		setChosen(columns)
	}

	return (
		<>
			<Row
				icon={Columns3}
				title='How the columns were read'
				preview={summary.filter(Boolean).join(' ')}
				onPress={() => setOpen(true)}
			/>

			<Sheet
				title='How the columns were read'
				open={open}
				onClose={close}
				footer={
					changed && (
						<Button
							label='Read the list again'
							disabled={busy}
							whyNot={'email' in query ? null : NO_EMAIL_COLUMN}
							onPress={async () =>
								onRead(
									await readList(body, { ...query, sheet })
								)
							}
						/>
					)
				}
			>
				{chosen.map(column => {
					const label = column.heading ?? `Column ${column.index + 1}`
					return (
						<FieldFrame
							key={column.index}
							label={label}
							hint={`Such as ${column.sample}`}
						>
							<Select
								label={label}
								options={USES}
								value={column.use ?? 'none'}
								onChange={wanted =>
									setChosen(
										reassign(
											chosen,
											column,
											wanted === 'none' ? null : wanted
										)
									)
								}
							/>
						</FieldFrame>
					)
				})}
				{notes.map(note => (
					<Notice key={note}>{note}</Notice>
				))}
				<Text variant='small' tone='quiet'>
					Reading the list again undoes any rows that you have fixed
					or dropped. Premises that the scheme does not have yet are
					added to it.
				</Text>
			</Sheet>
		</>
	)
}

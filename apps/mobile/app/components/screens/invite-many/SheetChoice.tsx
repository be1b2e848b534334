import Layers from 'lucide-react-native/icons/layers'
import { type ReactNode, useState } from 'react'

import { Row } from '@/components/ui/list/Row'
import { ActionCard } from '@/components/ui/overlay/ActionCard'

import { counted } from '@/utils/words'

import type { Reading } from './draft'
import { useListReader } from './useListReader'

interface Props {
	reading: Reading
	busy: boolean
	/** Asks before changes to this sheet's rows are lost. */
	mayLeave: () => Promise<boolean>
	onRead: (reading: Reading) => void
}

/** A workbook's sheets are invited one at a time, as another may be of people who have left. */
export function SheetChoice({
	reading: { body, preview },
	busy,
	mayLeave,
	onRead
}: Props): ReactNode {
	const readList = useListReader()
	const [open, setOpen] = useState(false)
	const current = preview.sheets.find(sheet => sheet.read)
	const others = preview.sheets.filter(sheet => !sheet.read)
	return (
		<>
			<Row
				icon={Layers}
				title={`${counted(others.length, 'other sheet')} with addresses`}
				preview={`Only “${current?.name}” is shown.`}
				onPress={busy ? undefined : () => setOpen(true)}
			/>
			{open && (
				<ActionCard
					title='Read another sheet'
					onClose={() => setOpen(false)}
					actions={others.map(({ index, name, addresses }) => ({
						label: `${name}: ${counted(addresses, 'address', 'addresses')}`,
						icon: Layers,
						onPress: async () =>
							(await mayLeave()) &&
							onRead(await readList(body, { sheet: index }))
					}))}
				/>
			)}
		</>
	)
}

import Layers from 'lucide-react-native/icons/layers'
import { type ReactNode, useState } from 'react'

import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { Entries } from './Entries'

const TITLE = 'Other schemes'

/** How someone in one scheme, who has no switcher, reaches beyond it. */
export function OtherSchemesRow(): ReactNode {
	const [open, setOpen] = useState(false)
	const close = (): void => setOpen(false)
	return (
		<>
			<Row
				icon={Layers}
				title={TITLE}
				preview='Find, join or start one, or work across several.'
				onPress={() => setOpen(true)}
			/>
			<Sheet title={TITLE} open={open} onClose={close}>
				<Entries onLeave={close} />
			</Sheet>
		</>
	)
}

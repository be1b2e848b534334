import type { ReactNode } from 'react'

import { Sheet } from '@/components/ui/overlay/Sheet'

import { SchemeList } from '../my-schemes/SchemeList'
import { WaysIn } from '../my-schemes/WaysIn'

export function SchemeSwitcher({
	onClose
}: {
	onClose: () => void
}): ReactNode {
	return (
		<Sheet title='Switch scheme' scroll={false} onClose={onClose}>
			<SchemeList
				onChosen={onClose}
				footer={<WaysIn onLeave={onClose} />}
			/>
		</Sheet>
	)
}

import type { ReactNode } from 'react'

import { Sheet } from '@/components/ui/overlay/Sheet'

import { Entries } from '../my-schemes/Entries'
import { SchemeList } from '../my-schemes/SchemeList'

export function SchemeSwitcher({
	onClose
}: {
	onClose: () => void
}): ReactNode {
	return (
		<Sheet title='Switch scheme' scroll={false} onClose={onClose}>
			<SchemeList
				brief
				onChosen={onClose}
				footer={<Entries onLeave={onClose} />}
			/>
		</Sheet>
	)
}

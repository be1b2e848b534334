import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import type { ReactNode } from 'react'

import {
	BARRIER_MESSAGES,
	type Barrier
} from '@crime-watch/contract/membership'

import { EmptyState } from '@/components/ui/EmptyState'

/** Stands in for the tiles while something keeps the person out. */
export function Barred({ barrier }: { barrier: Barrier }): ReactNode {
	return (
		<EmptyState
			icon={LockKeyhole}
			title='You cannot open this scheme now'
			hint={BARRIER_MESSAGES[barrier]}
		/>
	)
}

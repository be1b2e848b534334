import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'

import { Tag } from './Tag'

export function PendingTag({ failed }: { failed: boolean }): ReactNode {
	return failed ? (
		<Tag tone='danger' icon={CircleAlert} label='Not sent' />
	) : (
		<Tag tone='warning' icon={Clock} label='Pending' />
	)
}

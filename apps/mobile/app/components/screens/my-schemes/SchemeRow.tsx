import BedDouble from 'lucide-react-native/icons/bed-double'
import Beer from 'lucide-react-native/icons/beer'
import Building from 'lucide-react-native/icons/building'
import Shield from 'lucide-react-native/icons/shield'
import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'

import type { Barrier } from '@crime-watch/contract/membership'
import type { MyScheme } from '@crime-watch/contract/my-schemes'

import { Count } from '@/components/ui/Count'
import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { waitingIn } from '@/utils/waiting'

import { describeScheme } from './describe-scheme'

const TYPE_ICONS = {
	pub: Beer,
	shop: Store,
	town: Building,
	hotel: BedDouble,
	other: Shield
}

const BARRIER_LABELS: Record<Barrier, string> = {
	removed: 'Removed',
	ended: 'Access ended',
	suspended: 'Suspended',
	closed: 'Closed',
	two_step: 'Needs two-step sign-in',
	agreement: 'Rules to accept'
}

interface Props {
	mine: MyScheme
	current: boolean
	onPress: () => void
}

export function SchemeRow({ mine, current, onPress }: Props): ReactNode {
	const waiting = waitingIn(mine)
	return (
		<Row
			icon={TYPE_ICONS[mine.scheme.type]}
			title={mine.scheme.name}
			preview={describeScheme(mine)}
			tags={
				mine.barrier && (
					<Tag tone='warning' label={BARRIER_LABELS[mine.barrier]} />
				)
			}
			trailing={
				(current || waiting > 0) && (
					<>
						<Count count={waiting} />
						{current && <Tag tone='accent' label='Current' />}
					</>
				)
			}
			onPress={onPress}
		/>
	)
}

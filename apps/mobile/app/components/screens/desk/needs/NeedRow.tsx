import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Link from 'lucide-react-native/icons/link'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Need } from '@crime-watch/contract/needs'

import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'

import { ThreadRow } from '../../chat/ThreadRow'
import { incidentTitle } from '../../incidents/describe-incident'
import { MeetingRow } from '../../meetings/MeetingRow'
import { RsvpControl } from '../../meetings/RsvpControl'
import { BallotControl } from '../../votes/BallotControl'
import { VoteRow } from '../../votes/VoteRow'
import { IncidentLine } from '../incidents/IncidentLine'
import { StatusButtons } from '../incidents/StatusButtons'
import { JoinToAnswer } from './JoinToAnswer'
import { summarise } from './describe-need'

const ICONS = {
	rules: ScrollText,
	gallery: SquareUserRound,
	handover: ArrowRightLeft,
	link: Link,
	claim: Store
}

interface Props {
	need: Need
	onOpen: () => void
	onDone: () => void
}

/** On a phone: a quick answer is given in the row, and one that takes reading opens a sheet. */
export function NeedRow({ need, onOpen, onDone }: Props): ReactNode {
	const me = useMe()
	const { kind, item } = need
	switch (kind) {
		case 'join':
			return <JoinToAnswer request={item} onDone={onDone} />
		case 'vote':
			return (
				<VoteRow vote={item}>
					<BallotControl vote={item} />
				</VoteRow>
			)
		case 'meeting':
			return (
				<MeetingRow meeting={item}>
					<RsvpControl meeting={item} />
				</MeetingRow>
			)
		case 'chat':
			return <ThreadRow thread={item} />
		case 'incident':
			return (
				<>
					<IncidentLine incident={item} />
					<View className='px-gutter pb-3'>
						<StatusButtons
							incidents={[item]}
							about={incidentTitle(item)}
						/>
					</View>
				</>
			)
		default: {
			const { text, note } = summarise(need, me.id)
			return (
				<Row
					icon={ICONS[kind]}
					title={text}
					preview={note}
					onPress={onOpen}
				/>
			)
		}
	}
}

import type { ReactNode } from 'react'

import type { Need } from '@crime-watch/contract/needs'

import { Card } from '@/components/ui/Card'
import { Heading } from '@/components/ui/Heading'
import { Text } from '@/components/ui/Text'

import { RequestCard } from '../../handovers/RequestCard'
import { LinkedSchemeCard } from '../../links/LinkedSchemeCard'
import { ClaimCard } from '../../scheme-organisations/ClaimCard'
import { BallotControl } from '../../votes/BallotControl'
import { sayClosing } from '../../votes/describe-vote'
import { MeetingPane } from '../diary/MeetingPane'
import { IncidentPane } from '../incidents/IncidentPane'
import { EntryToApprove, type Visit } from './EntryToApprove'
import { JoinToAnswer } from './JoinToAnswer'
import { RulesToAccept } from './RulesToAccept'

export interface NeedProps {
	need: Need
	visit: Visit
	onDone: () => void
}

/** All that is needed to deal with one thing: beside the table, or on a phone in a sheet. */
export function NeedDetail({ need, visit, onDone }: NeedProps): ReactNode {
	const { kind, item, schemeId } = need
	switch (kind) {
		case 'rules':
			return <RulesToAccept schemeId={schemeId} />
		case 'gallery':
			return (
				<EntryToApprove
					entryId={item.id}
					visit={visit}
					onRemoved={onDone}
				/>
			)
		case 'join':
			return (
				<Card rows>
					<JoinToAnswer request={item} onDone={onDone} />
				</Card>
			)
		case 'handover':
			return <RequestCard request={item} />
		case 'link':
			return <LinkedSchemeCard link={item} />
		case 'claim':
			return <ClaimCard claim={item} />
		case 'vote':
			return (
				<>
					<Heading>{item.question}</Heading>
					<Text tone='quiet'>{sayClosing(item)}</Text>
					<BallotControl vote={item} />
				</>
			)
		case 'meeting':
			return <MeetingPane meeting={item} />
		case 'chat':
			// Its row opens the conversation.
			return null
		case 'incident':
			return <IncidentPane incident={item} />
	}
}

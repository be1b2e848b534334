import Check from 'lucide-react-native/icons/check'
import VoteIcon from 'lucide-react-native/icons/vote'
import type { ReactNode } from 'react'

import type { Vote } from '@crime-watch/contract/votes'

import { Avatar } from '@/components/ui/Avatar'
import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'

import { sayClosing, sayOutcome } from './describe-vote'

interface Props {
	vote: Vote
	/** Further tags, such as its scheme's name in a list across schemes. */
	tags?: ReactNode
	/** Controls beneath the row. */
	children?: ReactNode
}

function standingTag(vote: Vote): ReactNode {
	if (vote.awaitsBallot) return <Tag label='Not voted yet' tone='danger' />
	return (
		vote.status === 'open' &&
		vote.myBallot !== null && (
			<Tag label='Voted' icon={Check} tone='success' />
		)
	)
}

export function VoteRow({ vote, tags, children }: Props): ReactNode {
	const stack = useStack()
	const { id, schemeId, status } = vote
	const standing = standingTag(vote)
	return (
		<Row
			avatar={
				<Avatar
					icon={VoteIcon}
					tone={status === 'open' ? 'accent' : 'quiet'}
				/>
			}
			title={vote.question}
			preview={[sayClosing(vote), sayOutcome(vote)]
				.filter(Boolean)
				.join('\n')}
			tags={
				(standing || tags) && (
					<>
						{standing}
						{tags}
					</>
				)
			}
			onPress={() =>
				stack.navigate('VoteDetail', { schemeId, voteId: id })
			}
		>
			{children}
		</Row>
	)
}

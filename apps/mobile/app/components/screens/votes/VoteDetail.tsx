import type { ReactNode } from 'react'

import { getVote } from '@crime-watch/contract/votes'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'

import { BallotControl } from './BallotControl'
import { Results } from './Results'
import { sayClosing } from './describe-vote'

export function VoteDetail({ route }: ScreenProps<'VoteDetail'>): ReactNode {
	const { schemeId, voteId } = route.params
	const read = useRead(getVote, { params: { schemeId, voteId } })
	return (
		<Page title='Vote'>
			<Loaded read={read}>
				{vote => (
					<>
						<Card>
							<Heading variant='title' selectable>
								{vote.question}
							</Heading>
							<Text tone='quiet'>{sayClosing(vote)}</Text>
							{vote.status === 'closed' &&
								vote.myBallot !== null && (
									<Detail
										label='Your vote'
										value={vote.options[vote.myBallot]}
									/>
								)}
						</Card>
						{vote.status === 'open' && (
							<Section
								title='Your ballot'
								hint='Nobody else is shown how you voted.'
							>
								<BallotControl vote={vote} />
							</Section>
						)}
						<Results vote={vote} />
					</>
				)}
			</Loaded>
		</Page>
	)
}

import type { ReactNode } from 'react'

import type { postToSeveral } from '@crime-watch/contract/posts'
import type { Reply } from '@crime-watch/contract/route'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { useMySchemes } from '@/hooks/useMySchemes'
import { useStack } from '@/hooks/useStack'
import { counted } from '@/utils/words'

export type Outcome = Reply<typeof postToSeveral>['items'][number]

export function SeveralResults({
	outcomes
}: {
	outcomes: Outcome[]
}): ReactNode {
	const stack = useStack()
	const { schemes } = useMySchemes()
	const names = new Map(schemes.map(({ scheme }) => [scheme.id, scheme.name]))
	const refused = outcomes.filter(item => item.outcome === 'refused')
	const posted = outcomes.filter(item => item.outcome === 'posted')
	const share = refused.length > 0 ? `${posted.length} of ` : ''
	return (
		<Page
			title={`Posted to ${share}${counted(outcomes.length, 'scheme')}`}
			footer={<Button label='Done' onPress={() => stack.goBack()} />}
		>
			<Card rows>
				{[...refused, ...posted].map(({ schemeId, reason }) => (
					<Row
						key={schemeId}
						title={
							names.get(schemeId) ?? 'A scheme that you have left'
						}
						trailing={
							reason ? (
								<Tag tone='danger' label='Not posted' />
							) : (
								<Tag tone='success' label='Posted' />
							)
						}
					>
						{reason && (
							<Text
								variant='small'
								tone='quiet'
								className='flex-1'
							>
								{reason}
							</Text>
						)}
					</Row>
				))}
			</Card>
		</Page>
	)
}

import type { ReactNode } from 'react'

import type { JoinRequest } from '@crime-watch/contract/joining'

import { Avatar } from '@/components/ui/Avatar'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'
import { TickRow } from '@/components/ui/list/TickRow'

import { sayWhen } from '@/utils/words'

import { AnswerButtons } from './AnswerButtons'
import type { Answer } from './useAnswer'

interface Props {
	request: JoinRequest
	onAnswer: Answer
	/** Given while the list is choosing. */
	tick?: { checked: boolean; onChange: () => void }
}

const FORMER = 'Former member'

export function RequestRow({ request, onAnswer, tick }: Props): ReactNode {
	const { id, displayName, email, premises, formerMember } = request
	if (tick)
		return (
			<TickRow
				label={displayName}
				hint={[formerMember && FORMER, premises, email]
					.filter(Boolean)
					.join(' · ')}
				{...tick}
			/>
		)
	return (
		<Row
			avatar={<Avatar name={displayName} />}
			title={displayName}
			badge={request.badge}
			preview={premises}
			tags={
				<>
					<Text variant='small' className='w-full'>
						{email}
					</Text>
					{formerMember && <Tag label={FORMER} tone='warning' />}
					{request.newPremises && (
						<Tag label='New premises' tone='info' />
					)}
					<Text variant='caption' tone='quiet'>
						{sayWhen(request.createdAt)}
					</Text>
				</>
			}
		>
			<AnswerButtons ids={[id]} who={displayName} onAnswer={onAnswer} />
		</Row>
	)
}

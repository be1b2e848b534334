import type { ReactNode } from 'react'

import type { JoinRequest } from '@crime-watch/contract/joining'
import { isUnverified } from '@crime-watch/contract/people'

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
const AS_AUTHORITY = 'Asks to be an Authority'

export function RequestRow({ request, onAnswer, tick }: Props): ReactNode {
	const { id, displayName, email, role, formerMember } = request
	const asOfficer = role === 'authority'
	const about = asOfficer ? request.note : request.premises
	if (tick)
		return (
			<TickRow
				label={displayName}
				hint={[
					formerMember && FORMER,
					asOfficer && AS_AUTHORITY,
					about,
					email
				]
					.filter(Boolean)
					.join(' · ')}
				trailing={
					isUnverified(request) && (
						<Tag label='Unverified' tone='warning' />
					)
				}
				{...tick}
			/>
		)
	return (
		<Row
			avatar={<Avatar name={displayName} />}
			title={displayName}
			badge={request.badge}
			personRole={role}
			preview={about}
			tags={
				<>
					<Text variant='small' className='w-full'>
						{email}
					</Text>
					{asOfficer && <Tag label={AS_AUTHORITY} tone='accent' />}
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

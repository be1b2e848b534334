import type { ReactNode } from 'react'
import { View } from 'react-native'

import { sayOfficer } from '@crime-watch/contract/badges'
import {
	type HandoverRequest,
	answerHandoverRequest
} from '@crime-watch/contract/handovers'
import { PERMISSION_WORDS, aRole } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Notice } from '@/components/ui/Notice'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { YesOrNo } from '@/components/ui/button/YesOrNo'
import { toast } from '@/components/ui/toast'

import { useWrite } from '@/hooks/useWrite'

import { sayKind } from '../organisations/describe-organisation'
import { sayDate } from './describe-handover'

export function RequestCard({
	request
}: {
	request: HandoverRequest
}): ReactNode {
	const {
		id,
		scheme,
		kind,
		leaver,
		namedBy,
		successor,
		officer,
		organisation,
		role
	} = request
	const [send] = useWrite(answerHandoverRequest)

	async function answer(approve: boolean): Promise<void> {
		await send({
			params: { schemeId: scheme.id, requestId: id },
			body: { approve }
		})
		toast.success(
			`${successor.displayName} is ${approve ? 'approved' : 'declined'}.`
		)
	}

	return (
		<Card>
			<View className='flex-row items-center gap-3'>
				<PersonAvatar person={successor} />
				<View className='flex-1 gap-0.5'>
					<PersonName person={{ ...successor, role }} />
					<Text variant='small' tone='quiet'>
						{request.successorEmail}
					</Text>
				</View>
			</View>
			<Text>
				Would {kind === 'cover' ? 'cover for' : 'take over from'}{' '}
				{leaver.displayName} as {aRole(role)} in {scheme.name}.{' '}
				{sayDate(request)}
			</Text>
			{request.shutOutBefore && (
				<Notice tone='warning'>
					This scheme has suspended or removed them before.
				</Notice>
			)}
			<Detail
				label='Rank and team, in their own words'
				value={officer && sayOfficer(officer)}
			/>
			<Detail
				label='Both belong to'
				value={
					organisation &&
					`${organisation.name} (${sayKind(organisation)})`
				}
			/>
			<Detail
				label='Named by'
				value={
					namedBy.id === successor.id ? (
						'Themselves, as an administrator'
					) : (
						<PersonName person={namedBy} />
					)
				}
			/>
			<Detail
				label='Permissions'
				value={
					role === 'coordinator'
						? 'All of them'
						: request.permissions
								.map(name => PERMISSION_WORDS[name].label)
								.join(', ')
				}
			/>
			<Detail
				label='Premises'
				value={request.premises
					.map(({ name, manager }) =>
						manager ? `${name} (as its manager)` : name
					)
					.join(', ')}
			/>
			<YesOrNo
				yes='Approve'
				about={`${successor.displayName} for ${scheme.name}`}
				onAnswer={answer}
			/>
		</Card>
	)
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type Handover,
	answerHandoverOffer,
	cancelHandover,
	isAgreed
} from '@crime-watch/contract/handovers'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { PersonName } from '@/components/ui/PersonName'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { YesOrNo } from '@/components/ui/button/YesOrNo'

import { useConfirm } from '@/hooks/useConfirm'
import { useWrite } from '@/hooks/useWrite'

import { sayDate } from './describe-handover'
import { STATE_TAGS } from './states.data'

export function HandoverCard({ handover }: { handover: Handover }): ReactNode {
	const { kind, leaver, successor, namedBy, schemes } = handover
	const params = { handoverId: handover.id }
	const [answer] = useWrite(answerHandoverOffer)
	const [cancel] = useWrite(cancelHandover)
	const confirm = useConfirm()
	const live = schemes.filter(part => part.state !== 'cancelled')
	const agreed = live.filter(part => isAgreed(part.state)).length
	const progress = `${agreed} of ${live.length} approved`

	async function callOff(): Promise<void> {
		const sure = await confirm({
			title: 'Call it off?',
			message:
				kind === 'cover'
					? 'The cover ends now in every scheme.'
					: 'Schemes that have approved stay handed over. In the rest, access that has not yet ended carries on as before.',
			action: 'Call it off',
			cancel: 'Keep it',
			destructive: true
		})
		if (sure) await cancel({ params })
	}

	return (
		<Card>
			<View className='gap-0.5'>
				<Heading>
					{kind === 'cover' ? 'Temporary cover' : 'Handover'}
				</Heading>
				{live.some(part => !part.leaverStays) && (
					<Text variant='small' tone='quiet'>
						{sayDate(handover)}
					</Text>
				)}
			</View>
			<Detail label='From' value={<PersonName person={leaver} />} />
			<Detail
				label='To'
				value={
					successor ? (
						<PersonName person={successor} />
					) : (
						handover.successorEmail
					)
				}
			/>
			{namedBy.id !== leaver.id && (
				<Detail
					label='Arranged by'
					value={<PersonName person={namedBy} />}
				/>
			)}
			{live.length > 1 && (
				<View className='gap-1.5'>
					<Text variant='label'>{progress}</Text>
					<ProgressBar
						label={progress}
						percent={Math.round((100 * agreed) / live.length)}
					/>
				</View>
			)}
			{schemes.map(({ id, scheme, role, state, leaverStays }) => (
				<View key={id} className='gap-1 border-t border-rule pt-3'>
					<Text variant='strong'>{scheme.name}</Text>
					<View className='flex-row flex-wrap items-center justify-between gap-1'>
						<Text variant='small' tone='quiet'>
							{ROLE_LABELS[role]}
						</Text>
						<Tag {...STATE_TAGS[state]} />
					</View>
					{leaverStays && (
						<Text variant='small' tone='quiet'>
							{leaver.displayName} is its last Coordinator, so
							stays until a successor is approved.
						</Text>
					)}
				</View>
			))}
			{handover.mayAnswer && (
				<YesOrNo
					yes='Accept'
					about={`from ${leaver.displayName}`}
					onAnswer={accept => answer({ params, body: { accept } })}
				/>
			)}
			{handover.mayCancel && (
				<Button
					variant='quiet'
					label='Call off'
					spoken={`Call off for ${leaver.displayName}`}
					onPress={callOff}
				/>
			)}
		</Card>
	)
}

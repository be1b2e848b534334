import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type Handover,
	answerHandoverOffer,
	cancelHandover,
	isAgreed
} from '@crime-watch/contract/handovers'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { Notice } from '@/components/ui/Notice'
import { PersonName } from '@/components/ui/PersonName'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { YesOrNo } from '@/components/ui/button/YesOrNo'

import { useConfirm } from '@/hooks/useConfirm'
import { useMe } from '@/hooks/useMe'
import { useWrite } from '@/hooks/useWrite'
import { counted } from '@/utils/words'

import { HandoverSchemes } from './HandoverSchemes'
import { sayDate, sayNextStep, sayTitle } from './describe-handover'

export function HandoverCard({ handover }: { handover: Handover }): ReactNode {
	const { kind, leaver, successor, namedBy, schemes, mayAnswer } = handover
	const me = useMe()
	const params = { handoverId: handover.id }
	const [answer] = useWrite(answerHandoverOffer)
	const [cancel] = useWrite(cancelHandover)
	const confirm = useConfirm()
	const live = schemes.filter(part => part.state !== 'cancelled')
	const agreed = live.filter(part => isAgreed(part.state)).length
	const progress = `${agreed} of ${live.length} approved`
	const nextStep = handover.mayCancel && sayNextStep(handover)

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
				<Heading>{sayTitle(handover, me.id)}</Heading>
				{live.some(part => !part.leaverStays) && (
					<Text variant='small' tone='quiet'>
						{sayDate(handover)}
					</Text>
				)}
			</View>
			{!mayAnswer && (
				<Detail
					label={kind === 'cover' ? 'Who covers' : 'Who takes over'}
					value={
						successor ? (
							<PersonName person={successor} />
						) : (
							handover.successorEmail
						)
					}
				/>
			)}
			{(mayAnswer || namedBy.id !== leaver.id) && (
				<Detail
					label='Arranged by'
					value={<PersonName person={namedBy} />}
				/>
			)}
			{mayAnswer && (
				<>
					<Text variant='small'>
						Accept, and {counted(live.length, 'scheme')} will be
						shown your name and email address, and asked to let you
						in.
					</Text>
					<YesOrNo
						yes='Accept'
						about={`from ${leaver.displayName}`}
						onAnswer={accept =>
							answer({ params, body: { accept } })
						}
					/>
				</>
			)}
			{successor && live.length > 1 && (
				<View className='gap-1.5'>
					<Text variant='label'>{progress}</Text>
					<ProgressBar
						label={progress}
						percent={Math.round((100 * agreed) / live.length)}
					/>
				</View>
			)}
			{!!nextStep && <Notice>{nextStep}</Notice>}
			<HandoverSchemes handover={handover} />
			{handover.mayCancel && (
				<Button
					variant='outline'
					label='Call off'
					spoken={`Call off for ${leaver.displayName}`}
					onPress={callOff}
				/>
			)}
		</Card>
	)
}

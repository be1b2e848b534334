import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import { type Vote, castBallot } from '@crime-watch/contract/votes'

import { Button } from '@/components/ui/button/Button'
import { ChoiceList } from '@/components/ui/list/ChoiceList'
import { toast } from '@/components/ui/toast'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

/** Casts or changes a ballot in an open vote of any of the person's schemes. */
export function BallotControl({ vote }: { vote: Vote }): ReactNode {
	const { id: voteId, schemeId, myBallot } = vote
	const { whyNot } = useScheme(schemeId)
	const whyNotOffline = useNeedsConnection()
	const [cast] = useWrite(castBallot)
	// Names its vote, so that a recycled row never carries a choice to another.
	const [picked, setPicked] = useState<{ voteId: string; option: number }>()
	const option = picked?.voteId === voteId ? picked.option : myBallot

	async function send(): Promise<void> {
		if (option === null) return
		await cast({ params: { schemeId, voteId }, body: { option } })
		toast.success(
			'Your vote is in. You can change it until the vote closes.'
		)
	}

	return (
		<View className='w-full gap-3'>
			<ChoiceList
				label={vote.question}
				options={vote.options.map((label, index) => ({
					value: String(index),
					label,
					hint: index === myBallot ? 'Your vote' : undefined
				}))}
				value={String(option)}
				onChange={value => setPicked({ voteId, option: Number(value) })}
			/>
			<Button
				label={myBallot === null ? 'Cast my vote' : 'Change my vote'}
				disabled={option === myBallot}
				whyNot={whyNot('castBallot') ?? whyNotOffline}
				onPress={send}
			/>
		</View>
	)
}

import Check from 'lucide-react-native/icons/check'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Member } from '@crime-watch/contract/members'
import { type Decision, decideReview } from '@crime-watch/contract/reviews'

import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { callApi } from '@/services/api/call-api.service'

interface Props {
	member: Member
	/** Resolves once the next person is showing. */
	onDecided: () => Promise<void>
}

export function ReviewChoices({ member, onDecided }: Props): ReactNode {
	const confirm = useConfirm()
	const whyNotOffline = useNeedsConnection()
	const { schemeId, id: membershipId, displayName, status } = member

	async function decide(decision: Decision): Promise<void> {
		await callApi(decideReview, {
			params: { schemeId, membershipId },
			body: { decision }
		})
		if (decision !== 'keep')
			toast.success(`${displayName} no longer has access.`)
		await onDecided()
	}

	async function remove(): Promise<void> {
		const agreed = await confirm({
			title: `Remove ${displayName}?`,
			message: 'Their access ends at once, and they are told.',
			action: 'Remove',
			destructive: true
		})
		if (agreed) await decide('remove')
	}

	const lesser = {
		variant: 'outline',
		className: 'grow',
		disabled: !!whyNotOffline
	} as const
	return (
		<>
			<View className='flex-row flex-wrap gap-2'>
				{status === 'active' && (
					<Button
						{...lesser}
						label='Suspend'
						icon={CirclePause}
						onPress={() => decide('suspend')}
					/>
				)}
				<Button
					{...lesser}
					label='Remove'
					icon={UserRoundX}
					onPress={remove}
				/>
			</View>
			<Button
				label={status === 'active' ? 'Keep' : 'Leave suspended'}
				icon={Check}
				whyNot={whyNotOffline}
				onPress={() => decide('keep')}
			/>
		</>
	)
}

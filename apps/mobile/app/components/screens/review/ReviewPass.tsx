import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	finishReview,
	getReview,
	listReviewQueue
} from '@crime-watch/contract/reviews'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

import { MemberFacts } from '../member-detail/MemberFacts'
import { MemberHeading } from '../member-detail/MemberHeading'
import { sayPermissions } from '../members/describe-member'
import { ReviewChoices } from './ReviewChoices'
import { sayTally, totalOf } from './describe-review'

export function ReviewPass({
	navigation
}: ScreenProps<'ReviewPass'>): ReactNode {
	const { schemeId } = useScheme()
	const params = { schemeId }
	const confirm = useConfirm()
	const queue = useRead(listReviewQueue, { params, query: { limit: 1 } })
	const state = useRead(getReview, { params }).data
	const member = queue.data?.items[0]
	const remaining = state?.remaining ?? 0
	const done = state ? totalOf(state.decided) : 0

	async function finish(keepRest: boolean): Promise<void> {
		await callApi(finishReview, { params, body: { keepRest } })
		toast.success('The review has been recorded.')
		navigation.goBack()
	}

	async function keepRest(): Promise<void> {
		const agreed = await confirm({
			title: `Keep the other ${counted(remaining, 'person', 'people')}?`,
			message: 'The review will record that you checked them today.',
			action: 'Keep and finish'
		})
		if (agreed) await finish(true)
	}

	return (
		<Page
			title='Do they still need access?'
			footer={
				member ? (
					<ReviewChoices member={member} onDecided={queue.refresh} />
				) : (
					queue.data && (
						<Button
							label='Finish the review'
							onPress={() => finish(false)}
						/>
					)
				)
			}
		>
			<Loaded read={queue}>
				{() =>
					member ? (
						<>
							{state && (
								<View className='gap-1.5' aria-live='polite'>
									<Text variant='label' tone='quiet'>
										{done} reviewed, {remaining} to go
									</Text>
									<ProgressBar
										label='Members reviewed'
										percent={Math.round(
											(100 * done) /
												(done + remaining || 1)
										)}
									/>
								</View>
							)}
							<MemberHeading member={member} />
							<MemberFacts member={member} />
							<Card>
								<Detail
									label='Permissions'
									value={sayPermissions(member.permissions)}
								/>
							</Card>
							{remaining > 1 && (
								<Button
									variant='quiet'
									label='Keep everyone else and finish'
									onPress={keepRest}
								/>
							)}
						</>
					) : (
						<EmptyState
							icon={ClipboardCheck}
							title='That is everyone'
							hint={state && `${sayTally(state.decided)}.`}
						/>
					)
				}
			</Loaded>
		</Page>
	)
}

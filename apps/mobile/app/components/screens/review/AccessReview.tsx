import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import { type ReactNode, useState } from 'react'

import { sayDay } from '@crime-watch/contract/london'
import {
	REVIEW_LIMITS,
	getReview,
	setDormancy
} from '@crime-watch/contract/reviews'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'
import { callApi } from '@/services/api/call-api.service'

import { DormancyForm } from './DormancyForm'
import { sayTally, totalOf } from './describe-review'

export function AccessReview({
	navigation
}: ScreenProps<'AccessReview'>): ReactNode {
	const { schemeId } = useScheme()
	const params = { schemeId }
	const read = useRead(getReview, { params })
	const whyNotOffline = useNeedsConnection()
	const [setting, setSetting] = useState(false)
	const begun = !!read.data && totalOf(read.data.decided) > 0

	return (
		<Page
			title='Access review'
			footer={
				read.data && (
					<Button
						label={
							begun
								? 'Carry on with the review'
								: 'Start a review'
						}
						whyNot={
							whyNotOffline ??
							(begun || read.data.remaining > 0
								? null
								: 'There is nobody else in the scheme yet.')
						}
						onPress={() =>
							navigation.navigate('ReviewPass', params)
						}
					/>
				)
			}
		>
			<Loaded read={read}>
				{({
					due,
					dueAt,
					decided,
					remaining,
					past,
					suspendAfterDays
				}) => (
					<>
						<Notice
							tone={due ? 'warning' : 'info'}
							icon={ClipboardCheck}
							title={
								due
									? 'A review is due'
									: `Next due on ${sayDay(dueAt)}`
							}
						>
							{begun
								? `Under way: ${sayTally(decided)}, and ${remaining} to go.`
								: `Every ${REVIEW_LIMITS.everyMonths} months, go through the members, longest unseen first, and keep, suspend or remove each. You can stop and come back.`}
						</Notice>
						<Section title='Between reviews'>
							<Card rows>
								<SwitchRow
									label='Suspend unseen members'
									hint={
										suspendAfterDays
											? `After ${suspendAfterDays} days without opening the app, and a warning.`
											: 'For people who stop opening the app. They are warned first.'
									}
									value={suspendAfterDays !== null}
									whyNot={whyNotOffline}
									onChange={on =>
										on
											? setSetting(true)
											: callApi(setDormancy, {
													params,
													body: {
														suspendAfterDays: null
													}
												})
									}
								/>
								{suspendAfterDays !== null && (
									<Row
										title='Days unseen'
										trailing={String(suspendAfterDays)}
										onPress={() => setSetting(true)}
									/>
								)}
							</Card>
						</Section>
						<Section title='Past reviews'>
							{past.length === 0 ? (
								<Card>
									<Text tone='quiet'>
										None yet. Each is recorded here with its
										date.
									</Text>
								</Card>
							) : (
								<Card rows>
									{past.map(review => (
										<Row
											key={review.id}
											icon={ClipboardCheck}
											title={sayDay(review.finishedAt)}
											preview={`${sayTally(review.decided)}, by ${review.finishedBy.displayName}`}
										/>
									))}
								</Card>
							)}
						</Section>
						{setting && (
							<DormancyForm
								days={suspendAfterDays}
								onClose={() => setSetting(false)}
							/>
						)}
					</>
				)}
			</Loaded>
		</Page>
	)
}

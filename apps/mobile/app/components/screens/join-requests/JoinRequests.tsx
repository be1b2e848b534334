import DoorOpen from 'lucide-react-native/icons/door-open'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'

import { listJoinRequests } from '@crime-watch/contract/joining'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'
import { PagedList } from '@/components/ui/list/PagedList'
import { TickRow } from '@/components/ui/list/TickRow'

import { useList } from '@/hooks/useList'
import type { ScreenProps } from '@/navigation/navigation.types'
import { toggled } from '@/utils/options'
import { counted } from '@/utils/words'

import { AnswerButtons } from './AnswerButtons'
import { RequestRow } from './RequestRow'
import { useAnswer } from './useAnswer'

export function JoinRequests({
	navigation,
	route
}: ScreenProps<'JoinRequests'>): ReactNode {
	const params = { schemeId: route.params.schemeId }
	const list = useList(listJoinRequests, { params })
	const [ticked, setTicked] = useState<string[] | null>(null)
	const answer = useAnswer(list.items, () => setTicked(null))
	const listed = list.items.map(request => request.id)
	const chosen = ticked?.filter(id => listed.includes(id))

	return (
		<Page
			title='Requests to join'
			scroll={false}
			actions={
				chosen && (
					<IconButton
						icon={X}
						label='Stop choosing'
						onPress={() => setTicked(null)}
					/>
				)
			}
			footer={
				chosen ? (
					<AnswerButtons
						main
						ids={chosen}
						who={counted(chosen.length, 'request')}
						onAnswer={answer}
					/>
				) : (
					listed.length > 1 && (
						<Button
							label='Choose several'
							onPress={() => setTicked([])}
						/>
					)
				)
			}
		>
			<PagedList
				list={list}
				keyOf={request => request.id}
				header={
					chosen && (
						<TickRow
							label={`Choose all ${listed.length} shown`}
							checked={chosen.length === listed.length}
							onChange={all => setTicked(all ? listed : [])}
						/>
					)
				}
				renderItem={request => (
					<RequestRow
						request={request}
						onAnswer={answer}
						tick={
							chosen && {
								checked: chosen.includes(request.id),
								onChange: () =>
									setTicked(toggled(chosen, request.id))
							}
						}
					/>
				)}
				empty={{
					icon: DoorOpen,
					title: 'Nobody is waiting',
					hint: 'People who ask through your join link, your poster or the directory appear here.',
					action: {
						label: 'Open the join link',
						onPress: () => navigation.navigate('JoinLink', params)
					}
				}}
			/>
		</Page>
	)
}

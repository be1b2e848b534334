import type { ReactNode } from 'react'
import { View } from 'react-native'

import { sayDayAndTime } from '@crime-watch/contract/london'
import { type Member, listMemberHistory } from '@crime-watch/contract/members'

import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useList } from '@/hooks/useList'

const AT_A_TIME = 10

export function MemberHistory({ member }: { member: Member }): ReactNode {
	const list = useList(listMemberHistory, {
		params: { schemeId: member.schemeId, membershipId: member.id },
		query: { limit: AT_A_TIME }
	})
	return (
		<Section title='History'>
			<Loaded read={{ ...list, data: list.page && list.items }}>
				{entries => (
					<Card rows>
						{entries.map(({ id, at, text, changes }) => (
							<View key={id} className='gap-0.5 px-gutter py-3'>
								<Text className='font-medium'>{text}</Text>
								{changes.map(change => (
									<Text key={change} variant='small'>
										{change}
									</Text>
								))}
								<Text variant='small' tone='quiet'>
									{sayDayAndTime(at)}
								</Text>
							</View>
						))}
						{list.hasMore && (
							<Button
								variant='quiet'
								label='Show earlier changes'
								busy={list.isLoadingMore}
								onPress={list.loadMore}
							/>
						)}
					</Card>
				)}
			</Loaded>
		</Section>
	)
}

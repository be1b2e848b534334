import Plus from 'lucide-react-native/icons/plus'
import Vote from 'lucide-react-native/icons/vote'
import { type ReactNode, useState } from 'react'

import { type VoteStatus, listVotes } from '@crime-watch/contract/votes'

import { Page } from '@/components/layout/Page'
import { Tabs } from '@/components/ui/Tabs'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { VoteRow } from './VoteRow'

const EMPTY = {
	open: {
		title: 'No open votes',
		hint: 'When one is opened, every member is asked to have their say.'
	},
	closed: {
		title: 'No closed votes',
		hint: 'A vote moves here with its result once it has closed.'
	}
}

export function Votes({ navigation }: ScreenProps<'Votes'>): ReactNode {
	const { schemeId, whyNot, counts } = useScheme()
	const [status, setStatus] = useState<VoteStatus>('open')
	const list = useList(listVotes, { params: { schemeId }, query: { status } })
	const refusal = whyNot('openVotes')
	const isEmpty = !list.isLoading && list.items.length === 0
	return (
		<Page
			title='Votes'
			scroll={false}
			footer={
				(!refusal || isEmpty) && (
					<Button
						label='Open a vote'
						icon={Plus}
						whyNot={refusal}
						onPress={() =>
							navigation.navigate('VoteForm', { schemeId })
						}
					/>
				)
			}
		>
			<PagedList
				list={list}
				keyOf={vote => vote.id}
				renderItem={vote => <VoteRow vote={vote} />}
				header={
					<Tabs
						value={status}
						onChange={setStatus}
						options={[
							{
								value: 'open',
								label: 'Open',
								count: counts.votes
							},
							{ value: 'closed', label: 'Closed' }
						]}
					/>
				}
				empty={{ icon: Vote, ...EMPTY[status] }}
			/>
		</Page>
	)
}

import ListChecks from 'lucide-react-native/icons/list-checks'
import { type ReactNode, useState } from 'react'

import {
	type Acceptance,
	listAcceptances
} from '@crime-watch/contract/agreements'
import { sayDayAndTime } from '@crime-watch/contract/london'

import { Page } from '@/components/layout/Page'
import { Chips } from '@/components/ui/Chips'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { SearchBox } from '@/components/ui/SearchBox'
import { Tag } from '@/components/ui/Tag'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'

const WAITING = { all: undefined, waiting: true, accepted: false } as const

function lastAccepted({ agreedAt, agreedVersion }: Acceptance): string {
	return agreedAt
		? `Version ${agreedVersion}, on ${sayDayAndTime(agreedAt)}`
		: 'Has never accepted'
}

export function RulesAcceptances(): ReactNode {
	const { schemeId } = useScheme()
	const [q, setQ] = useState('')
	const [shown, setShown] = useState<keyof typeof WAITING>('all')
	const list = useList(listAcceptances, {
		params: { schemeId },
		query: { q, waiting: WAITING[shown] }
	})
	const counts = list.page?.counts
	return (
		<Page title='Who has accepted' scroll={false}>
			<PagedList
				list={list}
				keyOf={row => row.membershipId}
				header={
					<>
						<SearchBox label='Search members' onSearch={setQ} />
						<Chips
							label='Show'
							value={shown}
							onChange={setShown}
							options={[
								{
									value: 'all',
									label: 'Everyone',
									count:
										counts &&
										counts.accepted + counts.waiting
								},
								{
									value: 'waiting',
									label: 'Not yet',
									count: counts?.waiting
								},
								{
									value: 'accepted',
									label: 'Accepted',
									count: counts?.accepted
								}
							]}
						/>
					</>
				}
				empty={{
					icon: ListChecks,
					title:
						shown === 'waiting' && !q
							? 'Everyone has accepted'
							: 'Nobody matches'
				}}
				renderItem={row => (
					<Row
						avatar={<PersonAvatar person={row.person} />}
						title={row.person.displayName}
						badge={row.person.badge}
						personRole={row.role}
						preview={lastAccepted(row)}
						trailing={
							row.waiting ? (
								<Tag tone='warning' label='Not yet' />
							) : (
								<Tag tone='success' label='Accepted' />
							)
						}
					/>
				)}
			/>
		</Page>
	)
}

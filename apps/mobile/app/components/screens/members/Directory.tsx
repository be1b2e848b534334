import UsersRound from 'lucide-react-native/icons/users-round'
import type { ReactNode } from 'react'

import { listCoordinators } from '@crime-watch/contract/schemes'

import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { PagedList } from '@/components/ui/list/PagedList'

import { skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

import { useMemberActions } from '../member-edit/useMemberActions'
import { DirectoryFilters } from './DirectoryFilters'
import { MemberRow } from './MemberRow'
import { useDirectory } from './useDirectory'
import { type Filters, UNFILTERED } from './useFilters'

interface Props {
	/** Drawn first, and scrolls away with the list. */
	tabs: ReactNode
	filters: Filters
	q: string
	onSearch: (text: string) => void
}

export function Directory({ tabs, filters, q, onSearch }: Props): ReactNode {
	const { schemeId, may } = useScheme()
	const list = useDirectory({ ...filters.query, q })
	const { actionsFor, sheet } = useMemberActions()
	const manager = may('manageMembers')
	const coordinators = useRead(
		listCoordinators,
		may('runScheme') ? { params: { schemeId } } : skip
	).data
	const soleCoordinator =
		coordinators?.restsOnCaller && !filters.narrowed && !q

	return (
		<>
			<PagedList
				list={list}
				keyOf={member => member.id}
				header={
					<>
						{tabs}
						<DirectoryFilters
							filters={filters}
							q={q}
							onSearch={onSearch}
						/>
						{list.savedInPart && (
							<Notice>
								Only the start of this list is saved on this
								device. The rest needs a connection.
							</Notice>
						)}
						{soleCoordinator && (
							<Text variant='small' tone='quiet'>
								{coordinators.items.length === 1
									? 'You are the only Coordinator. A second would keep the scheme going if you were away.'
									: 'You are the only Coordinator who is not due to leave. Another would keep the scheme going if you were away.'}
							</Text>
						)}
					</>
				}
				empty={{
					icon: UsersRound,
					title: 'Nobody matches',
					hint: manager
						? 'Try part of a name, premises or email address. Invited and former members are listed apart.'
						: 'Try part of a name or premises.',
					action: filters.narrowed
						? {
								label: 'Clear filters',
								variant: 'outline',
								onPress: () => filters.choose(UNFILTERED)
							}
						: undefined
				}}
				renderItem={member => (
					<MemberRow
						member={member}
						actions={manager ? actionsFor(member) : undefined}
					/>
				)}
			/>
			{sheet}
		</>
	)
}

import SearchX from 'lucide-react-native/icons/search-x'
import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'

import type { ChosenPeople } from '@crime-watch/contract/chat'
import { listMembers } from '@crime-watch/contract/members'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'
import { TickRow } from '@/components/ui/list/TickRow'

import { useList } from '@/hooks/useList'
import { useMe } from '@/hooks/useMe'
import { useScheme } from '@/hooks/useScheme'
import { toggled } from '@/utils/options'

export const NOBODY: ChosenPeople = { memberIds: [], everyone: false }

export function isAnyone({ memberIds, everyone }: ChosenPeople): boolean {
	return everyone || memberIds.length > 0
}

interface Props {
	value: ChosenPeople
	onChange: (value: ChosenPeople) => void
	/** The user ids of those in the thread already. */
	seated?: readonly string[]
}

/** The scheme's members to tick. It fills a `<Sheet scroll={false}>`. */
export function PeoplePicker({
	value,
	onChange,
	seated = []
}: Props): ReactNode {
	const { schemeId } = useScheme()
	const me = useMe()
	const [q, setQ] = useState('')
	const list = useList(listMembers, {
		params: { schemeId },
		query: { status: 'active', q }
	})
	const others = list.items.flatMap(({ userId, ...member }) =>
		userId && userId !== me.id ? { ...member, userId } : []
	)
	const { memberIds, everyone } = value
	return (
		<PagedList
			list={{
				...list,
				items: everyone ? [] : others,
				isLoading: !everyone && list.isLoading
			}}
			keyOf={member => member.id}
			header={
				<>
					<Card rows>
						<TickRow
							label='Everyone in the scheme'
							avatar={<Avatar icon={Users} tone='accent' />}
							checked={everyone}
							onChange={ticked => {
								setQ('')
								onChange({ memberIds, everyone: ticked })
							}}
						/>
					</Card>
					{!everyone && (
						<SearchBox label='Search members' onSearch={setQ} />
					)}
				</>
			}
			empty={
				everyone
					? {
							icon: Users,
							title: 'All of today’s members',
							hint: 'Anyone who joins later can be added.'
						}
					: q
						? {
								icon: SearchX,
								title: 'Nobody matches',
								hint: 'Try part of their name.'
							}
						: {
								icon: Users,
								title: 'Nobody else is here yet',
								hint: 'People appear once they have joined the scheme.'
							}
			}
			renderItem={({ userId, ...member }) => (
				<TickRow
					label={member.displayName}
					person={member}
					hint={[
						member.title ?? ROLE_LABELS[member.role],
						member.premises[0]?.name
					]
						.filter(Boolean)
						.join(' · ')}
					avatar={<PersonAvatar person={member} />}
					checked={
						seated.includes(userId) || memberIds.includes(userId)
					}
					whyNot={
						seated.includes(userId) ? 'Already in this chat' : null
					}
					onChange={() =>
						onChange({
							everyone,
							memberIds: toggled(memberIds, userId)
						})
					}
				/>
			)}
		/>
	)
}

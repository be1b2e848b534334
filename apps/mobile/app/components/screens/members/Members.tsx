import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import UsersRound from 'lucide-react-native/icons/users-round'
import { type ReactNode, useState } from 'react'

import { listMembers } from '@crime-watch/contract/members'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { SearchBox } from '@/components/ui/SearchBox'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

export function Members({ navigation }: ScreenProps<'Members'>): ReactNode {
	const { schemeId, may } = useScheme()
	const [q, setQ] = useState('')
	const list = useList(listMembers, { params: { schemeId }, query: { q } })
	return (
		<Page
			title='Members'
			scroll={false}
			footer={
				may('manageMembers') && (
					<Button
						label='Invite someone'
						icon={UserRoundPlus}
						onPress={() =>
							navigation.navigate('Invite', { schemeId })
						}
					/>
				)
			}
		>
			<PagedList
				list={list}
				keyOf={member => member.id}
				header={<SearchBox label='Search members' onSearch={setQ} />}
				empty={{
					icon: UsersRound,
					title: 'Nobody matches',
					hint: 'Try part of their name.'
				}}
				renderItem={member => (
					<Row
						avatar={<PersonAvatar person={member} />}
						title={member.displayName}
						badge={member.badge}
						preview={[ROLE_LABELS[member.role], member.email]
							.filter(Boolean)
							.join(' · ')}
						trailing={
							member.status === 'suspended' && (
								<Tag tone='warning' label='Suspended' />
							)
						}
					/>
				)}
			/>
		</Page>
	)
}

import UsersRound from 'lucide-react-native/icons/users-round'
import { type ReactNode, useState } from 'react'

import { type Member, listMembers } from '@crime-watch/contract/members'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'

interface Props {
	title: string
	/** Why this person cannot be chosen, or null. */
	whyNot: (member: Member) => string | null
	/** A failure of the promise that this returns is toasted. */
	onChoose: (member: Member) => unknown
	onClose: () => void
}

/** Picks one of the scheme's active members. */
export function MemberSheet({
	title,
	whyNot,
	onChoose,
	onClose
}: Props): ReactNode {
	const { schemeId } = useScheme()
	const [q, setQ] = useState('')
	const list = useList(listMembers, {
		params: { schemeId },
		query: { q, status: 'active' }
	})
	return (
		<Sheet title={title} scroll={false} onClose={onClose}>
			<PagedList
				list={list}
				keyOf={member => member.id}
				header={<SearchBox label='Search members' onSearch={setQ} />}
				empty={{
					icon: UsersRound,
					title: 'Nobody matches',
					hint: 'Try part of their name.'
				}}
				renderItem={member => {
					const refusal = whyNot(member)
					return (
						<Row
							avatar={<PersonAvatar person={member} />}
							title={member.displayName}
							badge={member.badge}
							personRole={member.role}
							preview={refusal ?? ROLE_LABELS[member.role]}
							onPress={
								refusal ? undefined : () => onChoose(member)
							}
						/>
					)
				}}
			/>
		</Sheet>
	)
}

import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import UsersRound from 'lucide-react-native/icons/users-round'
import { type ReactNode, useState } from 'react'

import { listAccess } from '@crime-watch/contract/members'

import { Page } from '@/components/layout/Page'
import { Chips } from '@/components/ui/Chips'
import { Notice } from '@/components/ui/Notice'
import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'

import { useLastKnown } from '@/hooks/useLastKnown'
import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'
import { counted } from '@/utils/words'

import { useMemberActions } from '../member-edit/useMemberActions'
import { MemberRow } from '../members/MemberRow'
import { sayAccess } from './describe-access'

export function GalleryAccess(): ReactNode {
	const { schemeId } = useScheme()
	const [q, setQ] = useState('')
	const [side, setSide] = useState<'admitted' | 'keptOut'>('admitted')
	const keptOut = side === 'keptOut'
	const list = useList(listAccess, {
		params: { schemeId },
		query: { q, keptOut }
	})
	const totals = useLastKnown(list.page ?? null)
	const { actionsFor, sheet } = useMemberActions()

	return (
		<Page title='Who can see the gallery' scroll={false}>
			<PagedList
				list={list}
				keyOf={member => member.id}
				header={
					<>
						<Notice
							icon={Eye}
							title={
								totals
									? `${counted(totals.admitted, 'person', 'people')} can see offenders’ photos`
									: undefined
							}
						>
							Every active member can, whatever their permissions.
							Invited and former members cannot. An entry shared
							with another scheme is seen by its members too.
						</Notice>
						<SearchBox label='Search people' onSearch={setQ} />
						<Chips
							label='Show'
							value={side}
							onChange={setSide}
							options={[
								{
									value: 'admitted',
									label: 'Can see it',
									count: totals?.admitted
								},
								{
									value: 'keptOut',
									label: 'Kept out',
									count: totals?.keptOut
								}
							]}
						/>
					</>
				}
				empty={
					q
						? { icon: UsersRound, title: 'Nobody matches' }
						: {
								icon: EyeOff,
								title: 'No member is kept out',
								hint: 'People show here while they are suspended, or have rules to accept.'
							}
				}
				renderItem={member => (
					<MemberRow
						member={member}
						preview={sayAccess(member)}
						actions={actionsFor(member)}
					/>
				)}
			/>
			{sheet}
		</Page>
	)
}

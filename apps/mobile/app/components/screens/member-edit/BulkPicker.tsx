import UsersRound from 'lucide-react-native/icons/users-round'
import { type ReactNode, useState } from 'react'

import {
	MEMBER_LIMITS,
	type Member,
	type MemberFilter
} from '@crime-watch/contract/members'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { SearchBox } from '@/components/ui/SearchBox'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'
import { TickRow } from '@/components/ui/list/TickRow'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useScheme } from '@/hooks/useScheme'
import { counted } from '@/utils/words'

import { sayWho } from '../members/describe-member'
import { useDirectory } from '../members/useDirectory'
import { whyNotChangeMember } from './why-not'

interface Props {
	filter: MemberFilter
	chosen: Member[]
	onChange: (chosen: Member[]) => void
	onNext: () => void
	onClose: () => void
}

export function BulkPicker({
	filter,
	chosen,
	onChange,
	onNext,
	onClose
}: Props): ReactNode {
	const { holder } = useScheme()
	const [q, setQ] = useState('')
	// One page holds as many as can be ticked, so that "Tick all" misses nobody.
	const list = useDirectory(
		{ ...filter, q: q || filter.q },
		MEMBER_LIMITS.bulk
	)
	const ids = new Set(chosen.map(member => member.id))

	function whyNotPick(member: Member): string | null {
		if (member.userId === holder.userId) return 'This is you.'
		return whyNotChangeMember(holder, member, {})
	}
	const unticked = list.items.filter(
		member => !ids.has(member.id) && !whyNotPick(member)
	)
	const full = chosen.length >= MEMBER_LIMITS.bulk
	const canAdd = unticked.length > 0 && !full
	const ticks = Math.min(unticked.length, MEMBER_LIMITS.bulk - chosen.length)
	const tickLabel =
		list.hasMore || ticks < unticked.length
			? `Tick the first ${ticks}`
			: 'Tick all'

	return (
		<Sheet
			title='Change several people'
			scroll={false}
			onClose={onClose}
			footer={
				<Button
					label={
						chosen.length > 0
							? `Choose a change for ${counted(chosen.length, 'person', 'people')}`
							: 'Tick the people to change'
					}
					disabled={chosen.length === 0}
					onPress={onNext}
				/>
			}
		>
			<PagedList
				list={list}
				keyOf={member => member.id}
				empty={{ icon: UsersRound, title: 'Nobody matches' }}
				header={
					<>
						<SearchBox label='Search people' onSearch={setQ} />
						<Button
							variant='quiet'
							className='-my-2 self-end'
							label={canAdd ? tickLabel : 'Untick all'}
							disabled={!list.isCurrent}
							onPress={() =>
								onChange(
									canAdd
										? [...chosen, ...unticked].slice(
												0,
												MEMBER_LIMITS.bulk
											)
										: []
								)
							}
						/>
					</>
				}
				renderItem={member => (
					<TickRow
						avatar={<PersonAvatar person={member} size='small' />}
						label={member.displayName}
						hint={
							member.status === 'suspended'
								? `Suspended · ${sayWho(member)}`
								: sayWho(member)
						}
						checked={ids.has(member.id)}
						whyNot={
							whyNotPick(member) ??
							(full && !ids.has(member.id)
								? `You can change ${MEMBER_LIMITS.bulk} people at a time.`
								: null)
						}
						onChange={ticked =>
							onChange(
								ticked
									? [...chosen, member]
									: chosen.filter(
											other => other.id !== member.id
										)
							)
						}
					/>
				)}
			/>
		</Sheet>
	)
}

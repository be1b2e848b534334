import DoorOpen from 'lucide-react-native/icons/door-open'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'

import { listMyJoinRequests } from '@crime-watch/contract/joining'
import { aRole } from '@crime-watch/contract/roles'

import { Tag } from '@/components/ui/Tag'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useList } from '@/hooks/useList'
import { sayWhen } from '@/utils/words'

import { useWithdraw } from '../join-ask/useWithdraw'
import { TYPE_ICONS } from '../my-schemes/type-icons.data'
import { STATE_TAGS } from './states.data'

export function MyRequests(): ReactNode {
	const list = useList(listMyJoinRequests)
	const withdraw = useWithdraw()
	return (
		<PagedList
			list={list}
			keyOf={request => request.id}
			renderItem={({ id, scheme, role, declined, createdAt }) => (
				<Row
					icon={TYPE_ICONS[scheme.type]}
					title={scheme.name}
					preview={`As ${aRole(role)} · ${scheme.town}`}
					tags={
						<Tag
							{...STATE_TAGS[declined ? 'declined' : 'waiting']}
						/>
					}
					trailing={sayWhen(createdAt)}
					actions={[
						!declined && {
							label: 'Withdraw my request',
							icon: Undo2,
							onPress: () => withdraw(id)
						}
					]}
				/>
			)}
			empty={{
				icon: DoorOpen,
				title: 'No requests are waiting',
				hint: 'Once a scheme approves you, you can open it from Home.'
			}}
		/>
	)
}

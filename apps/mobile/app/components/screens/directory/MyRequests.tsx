import DoorOpen from 'lucide-react-native/icons/door-open'
import type { ReactNode } from 'react'

import { listMyJoinRequests } from '@crime-watch/contract/joining'
import { aRole } from '@crime-watch/contract/roles'

import { Tag } from '@/components/ui/Tag'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useList } from '@/hooks/useList'
import { sayWhen } from '@/utils/words'

import { TYPE_ICONS } from '../my-schemes/type-icons.data'
import { STATE_TAGS } from './states.data'

export function MyRequests(): ReactNode {
	const list = useList(listMyJoinRequests)
	return (
		<PagedList
			list={list}
			keyOf={request => request.id}
			renderItem={({ scheme, role, declined, createdAt }) => (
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

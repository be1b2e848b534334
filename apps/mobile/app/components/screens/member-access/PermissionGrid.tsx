import UsersRound from 'lucide-react-native/icons/users-round'
import { type ReactNode, useState } from 'react'

import type { Permission } from '@crime-watch/contract/roles'

import { Page } from '@/components/layout/Page'
import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'

import { PERMISSION_OPTIONS } from '../members/describe-member'
import { useCounts } from '../members/useCounts'
import { useDirectory } from '../members/useDirectory'
import { GridKey } from './GridKey'
import { GridRow } from './GridRow'

export function PermissionGrid(): ReactNode {
	const [q, setQ] = useState('')
	const [held, setHeld] = useState<Permission | 'any'>('any')
	const counts = useCounts({ q })
	const list = useDirectory({
		q,
		permission: held === 'any' ? undefined : held
	})
	return (
		<Page title='Who can do what' scroll={false} wide>
			<PagedList
				list={list}
				keyOf={member => member.id}
				header={
					<>
						<SearchBox label='Search people' onSearch={setQ} />
						<Chips<Permission | 'any'>
							label='Holding'
							value={held}
							onChange={setHeld}
							options={[
								{
									value: 'any',
									label: 'Everyone',
									count: counts?.listed
								},
								...PERMISSION_OPTIONS.map(option => ({
									...option,
									count: counts?.permission[option.value]
								}))
							]}
						/>
						<GridKey />
					</>
				}
				empty={{
					icon: UsersRound,
					title: 'Nobody matches',
					hint: 'Try another name or permission.'
				}}
				renderItem={member => <GridRow member={member} />}
			/>
		</Page>
	)
}

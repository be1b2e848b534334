import Download from 'lucide-react-native/icons/download'
import ListChecks from 'lucide-react-native/icons/list-checks'
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus'
import { type ReactNode, useState } from 'react'

import { exportMembers } from '@crime-watch/contract/members'

import { Page } from '@/components/layout/Page'
import { Tabs } from '@/components/ui/Tabs'
import { Button } from '@/components/ui/button/Button'
import { MoreButton } from '@/components/ui/button/MoreButton'

import { useInviter } from '@/hooks/useInviter'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSaveFile } from '@/hooks/useSaveFile'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'
import { callApi } from '@/services/api/call-api.service'

import { BulkChange } from '../member-edit/BulkChange'
import { Directory } from './Directory'
import { Hub } from './Hub'
import { UNFILTERED, useFilters } from './useFilters'

export function Members({ navigation }: ScreenProps<'Members'>): ReactNode {
	const { schemeId, scheme, may, counts: tiles } = useScheme()
	const [tab, setTab] = useState<'people' | 'hub'>('people')
	const [q, setQ] = useState('')
	const [selecting, setSelecting] = useState(false)
	const filters = useFilters()
	const whyNotOffline = useNeedsConnection()
	const manager = may('manageMembers')
	const inviting = !useInviter().whyNot
	const query = { ...filters.query, q }
	const { save } = useSaveFile()
	const spreadsheet = {
		name: `${scheme.slug}-members.csv`,
		mime: exportMembers.reply,
		content: () => callApi(exportMembers, { params: { schemeId }, query })
	}

	const tabs = (
		<Tabs
			value={tab}
			onChange={chosen => {
				if (chosen !== tab) setQ('')
				setTab(chosen)
			}}
			options={[
				{ value: 'people', label: 'People' },
				{
					value: 'hub',
					label: manager ? 'Manage' : 'More',
					count: tiles.members
				}
			]}
		/>
	)

	return (
		<Page
			title='Members'
			scroll={tab === 'hub'}
			actions={
				manager && (
					<MoreButton
						title='Members'
						actions={[
							{
								label: 'Change several people',
								icon: ListChecks,
								whyNot:
									whyNotOffline ??
									(query.status === 'invited'
										? 'People who are invited can be changed once they join.'
										: null),
								onPress: () => setSelecting(true)
							},
							{
								label: 'Save this list as CSV',
								icon: Download,
								whyNot: whyNotOffline,
								onPress: () => save(spreadsheet)
							}
						]}
					/>
				)
			}
			footer={
				inviting && (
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
			{tab === 'people' ? (
				<Directory
					tabs={tabs}
					filters={filters}
					q={q}
					onSearch={setQ}
				/>
			) : (
				<>
					{tabs}
					<Hub
						onShowAwaiting={() => {
							filters.choose({ ...UNFILTERED, view: 'awaiting' })
							setTab('people')
						}}
					/>
				</>
			)}
			{selecting && (
				<BulkChange
					filter={query}
					onClose={() => setSelecting(false)}
				/>
			)}
		</Page>
	)
}

import Ban from 'lucide-react-native/icons/ban'
import Download from 'lucide-react-native/icons/download'
import ListChecks from 'lucide-react-native/icons/list-checks'
import MailPlus from 'lucide-react-native/icons/mail-plus'
import Printer from 'lucide-react-native/icons/printer'
import Send from 'lucide-react-native/icons/send'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'

import {
	exportInvites,
	getInviteProgress,
	listInvites
} from '@crime-watch/contract/invite-follow-up'
import type { Invite } from '@crime-watch/contract/invites'

import { Page } from '@/components/layout/Page'
import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'
import { MoreButton } from '@/components/ui/button/MoreButton'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useRead } from '@/hooks/useRead'
import { useSaveFile } from '@/hooks/useSaveFile'
import type { ScreenProps } from '@/navigation/navigation.types'
import { callApi } from '@/services/api/call-api.service'
import { toggled } from '@/utils/options'

import { ChooseAll } from './ChooseAll'
import { ChosenBar } from './ChosenBar'
import { CorrectAddress } from './CorrectAddress'
import { InvitationRow } from './InvitationRow'
import { ProgressRow } from './ProgressRow'
import { Skipped } from './Skipped'
import { StrandedNotice } from './StrandedNotice'
import { type Shown, filterOptions } from './filters'
import { useBulkActions } from './useBulkActions'
import { useInviteActions } from './useInviteActions'

export function Invitations({
	navigation,
	route
}: ScreenProps<'Invitations'>): ReactNode {
	const params = { schemeId: route.params.schemeId }
	const [q, setSearch] = useState('')
	const [shown, setShown] = useState<Shown>('all')
	const [ticked, setTicked] = useState<string[] | null>(null)
	const [slipsOnly, setSlipsOnly] = useState(false)
	const [correcting, setCorrecting] = useState<Invite | null>(null)
	const matching = { q, state: shown === 'all' ? undefined : shown }
	const narrowed = q !== '' || shown !== 'all'
	const list = useList(listInvites, { params, query: matching })
	const { data: progress } = useRead(getInviteProgress, { params })
	const actionsFor = useInviteActions(setCorrecting)
	const bulk = useBulkActions(() => setTicked(null))
	const { save } = useSaveFile()

	const these = narrowed ? 'all that match' : 'all that are unanswered'
	function startChoosing(slips: boolean): void {
		setSlipsOnly(slips)
		setTicked([])
	}
	const inviteList = {
		label: 'Invite a list',
		icon: Users,
		onPress: () => navigation.navigate('InviteMany', params)
	}
	const menu = [
		inviteList,
		{
			label: 'Choose several',
			icon: ListChecks,
			onPress: () => startChoosing(false)
		},
		{
			label: 'Print slips',
			icon: Printer,
			onPress: () => startChoosing(true)
		},
		{
			label: `Resend ${these}`,
			icon: Send,
			onPress: () => bulk.run('resend', { matching }, these)
		},
		{
			label: `Revoke ${these}`,
			icon: Ban,
			destructive: true,
			onPress: () => bulk.run('revoke', { matching }, these)
		},
		{
			label: 'Export as CSV',
			icon: Download,
			onPress: () =>
				save({
					name: 'invitations.csv',
					mime: 'text/csv',
					content: () =>
						callApi(exportInvites, { params, query: matching })
				})
		}
	]

	return (
		<Page
			title='Invitations'
			scroll={false}
			actions={
				ticked ? (
					<IconButton
						icon={X}
						label='Stop choosing'
						onPress={() => setTicked(null)}
					/>
				) : (
					list.items.length > 0 && (
						<MoreButton title='Invitations' actions={menu} />
					)
				)
			}
			footer={
				ticked ? (
					<ChosenBar ids={ticked} bulk={bulk} slipsOnly={slipsOnly} />
				) : (
					<Button
						label='Invite someone'
						icon={UserPlus}
						onPress={() => navigation.navigate('Invite', params)}
					/>
				)
			}
		>
			<PagedList
				list={list}
				keyOf={invite => invite.id}
				header={
					(narrowed || list.items.length > 0) && (
						<>
							{progress && !ticked && (
								<ProgressRow
									progress={progress}
									onPress={() =>
										navigation.navigate(
											'InviteProgress',
											params
										)
									}
								/>
							)}
							<StrandedNotice
								count={progress?.stranded ?? 0}
								bulk={bulk}
							/>
							<SearchBox
								label='Search invitations'
								onSearch={setSearch}
							/>
							<Chips
								label='State'
								options={filterOptions(progress, shown)}
								value={shown}
								onChange={setShown}
							/>
							{ticked && (
								<ChooseAll
									list={list}
									ticked={ticked}
									onChange={setTicked}
								/>
							)}
						</>
					)
				}
				renderItem={invite => (
					<InvitationRow
						invite={invite}
						actions={actionsFor(invite)}
						tick={
							ticked
								? {
										checked: ticked.includes(invite.id),
										onChange: () =>
											setTicked(
												toggled(ticked, invite.id)
											)
									}
								: undefined
						}
					/>
				)}
				empty={
					narrowed
						? {
								icon: MailPlus,
								title: 'No invitations match',
								hint: 'Try another search, or another state.'
							}
						: {
								icon: MailPlus,
								title: 'No invitations yet',
								hint: 'Invite someone, then follow their invitation here.',
								action: { ...inviteList, variant: 'outline' }
							}
				}
			/>
			{correcting && (
				<CorrectAddress
					invite={correcting}
					onClose={() => setCorrecting(null)}
				/>
			)}
			<Skipped bulk={bulk} />
		</Page>
	)
}

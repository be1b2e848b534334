import Building2 from 'lucide-react-native/icons/building-2'
import Pencil from 'lucide-react-native/icons/pencil'
import { type ReactNode, useState } from 'react'

import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'
import { Tabs } from '@/components/ui/Tabs'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'

import { useRead } from '@/hooks/useRead'
import type { ScreenProps } from '@/navigation/navigation.types'
import { optionsFrom } from '@/utils/options'

import { BusinessSheet } from '../organisations/BusinessSheet'
import { sayKind } from '../organisations/describe-organisation'
import { Colleagues } from './Colleagues'
import { Coverage } from './Coverage'
import { InviteSheet } from './InviteSheet'
import { YourPlace } from './YourPlace'

const PARTS = { coverage: 'Coverage', people: 'People', you: 'You' }
const TABS = optionsFrom(PARTS)
const ABOUT = {
	coverage:
		'Which of your people are in each scheme. A gap is a scheme where you have nobody.',
	people: 'Choose someone to name their successor, arrange cover or remove them as a leaver.'
}

export function Organisation({
	route
}: ScreenProps<'Organisation'>): ReactNode {
	const { organisationId } = route.params
	const read = useRead(listMyOrganisations)
	const [tab, setTab] = useState<keyof typeof PARTS>('coverage')
	const [sheet, setSheet] = useState<'invite' | 'rename' | null>(null)
	const close = (): void => setSheet(null)
	const mine = read.data?.items.find(one => one.id === organisationId)

	if (!mine)
		return (
			<Page title='Organisation'>
				<Loaded read={read}>
					{() => (
						<EmptyState
							icon={Building2}
							title='You are not in this organisation'
							hint='Ask one of its administrators to invite you.'
						/>
					)}
				</Loaded>
			</Page>
		)

	const part = mine.admin ? tab : 'you'
	const header = (
		<>
			{mine.kind === 'business' && (
				<Text variant='small' tone='quiet'>
					{sayKind(mine)}
				</Text>
			)}
			{mine.admin && (
				<Tabs options={TABS} value={tab} onChange={setTab} />
			)}
			{part !== 'you' && (
				<Text variant='small' tone='quiet'>
					{ABOUT[part]}
				</Text>
			)}
		</>
	)
	return (
		<Page
			title={mine.name}
			scroll={part === 'you'}
			actions={
				mine.admin &&
				mine.kind === 'business' && (
					<IconButton
						icon={Pencil}
						label='Rename'
						onPress={() => setSheet('rename')}
					/>
				)
			}
			footer={
				part === 'people' && (
					<Button
						label='Invite a colleague'
						onPress={() => setSheet('invite')}
					/>
				)
			}
		>
			{part === 'coverage' && (
				<Coverage organisation={mine} header={header} />
			)}
			{part === 'people' && (
				<Colleagues organisation={mine} header={header} />
			)}
			{part === 'you' && (
				<>
					{header}
					<YourPlace organisation={mine} />
				</>
			)}
			{sheet === 'invite' && (
				<InviteSheet organisationId={organisationId} onClose={close} />
			)}
			{sheet === 'rename' && (
				<BusinessSheet business={mine} onClose={close} />
			)}
		</Page>
	)
}

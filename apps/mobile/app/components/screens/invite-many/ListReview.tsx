import ListChecks from 'lucide-react-native/icons/list-checks'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { type ReactNode, useState } from 'react'

import { Page } from '@/components/layout/Page'
import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Chips } from '@/components/ui/Chips'
import { Notice } from '@/components/ui/Notice'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { IconButton } from '@/components/ui/button/IconButton'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

import { ContactRow } from './ContactRow'
import { FixRow } from './FixRow'
import { HowItWasRead } from './HowItWasRead'
import { SheetChoice } from './SheetChoice'
import { CALL_OUTS, sayPeople, sayPowers } from './call-outs.data'
import {
	type DraftRow,
	FILTER_LABELS,
	type Reading,
	type Shown,
	isShown
} from './draft'
import { useDiscardGuard } from './useDiscardGuard'
import { useDraft } from './useDraft'

interface Props {
	reading: Reading
	/** With null, to start again. */
	onRead: (reading: Reading | null) => void
}

const NAMED_AT_MOST = 5

export function ListReview({ reading, onRead }: Props): ReactNode {
	const { schemeId } = useScheme()
	const stack = useStack()
	const confirm = useConfirm()
	const draft = useDraft(reading.preview.items)
	const [shown, setShown] = useState<Shown>('all')
	const [fixing, setFixing] = useState<DraftRow | null>(null)
	const among = (filter: Shown): DraftRow[] =>
		draft.rows.filter(row => isShown(row, filter))
	const fresh = among('new').length
	const sent = among('sent').length
	const raised = among('raised')
	const { progress } = draft
	const callOuts = CALL_OUTS.filter(({ filter }) => among(filter).length > 0)
	const { columns, sheets } = reading.preview
	const mayDiscard = useDiscardGuard(fresh > 0)
	const filters = FILTER_LABELS.map(([value, label]) => ({
		value,
		label,
		count: among(value).length
	})).filter(({ value, count }) => count > 0 || value === shown)

	async function send(): Promise<void> {
		const named = raised.slice(0, NAMED_AT_MOST).map(row => row.email)
		const agreed =
			raised.length === 0 ||
			(await confirm({
				title: sayPowers(raised.length),
				message: `${named.join(', ')}${raised.length > named.length ? ' and others' : ''} will be able to see and do more than Members.`,
				action: 'Send invitations'
			}))
		if (agreed) await draft.send()
	}

	const footer = progress ? (
		<>
			<Text aria-live='polite'>{`Inviting: ${progress.done.toLocaleString('en-GB')} of ${sayPeople(progress.total)} done`}</Text>
			<ProgressBar
				label='Sending invitations'
				percent={Math.round((100 * progress.done) / progress.total)}
			/>
		</>
	) : fresh === 0 && sent > 0 ? (
		<Button
			label='See all invitations'
			onPress={() => stack.popTo('Invitations', { schemeId })}
		/>
	) : (
		<Button
			label={`Invite ${sayPeople(fresh)}`}
			whyNot={
				fresh === 0 ? 'Nobody on this list can be invited yet.' : null
			}
			disabled={draft.busy}
			onPress={send}
		/>
	)

	return (
		<Page
			title='Check the list'
			scroll={false}
			footer={footer}
			actions={
				!progress && (
					<IconButton
						icon={RotateCcw}
						label='Start again'
						onPress={async () =>
							(await mayDiscard()) && onRead(null)
						}
					/>
				)
			}
		>
			<PagedList
				list={{
					items: among(shown),
					isLoading: false,
					error: undefined,
					refresh: async () => {}
				}}
				keyOf={row => row.id}
				header={
					<>
						{sent > 0 && (
							<Notice
								tone='success'
								title={`${sayPeople(sent)} invited`}
							>
								Invitations shows each code, and whether its
								email has gone.
							</Notice>
						)}
						{(callOuts.length > 0 || columns.length > 0) && (
							<Card rows>
								{callOuts.map(({ filter, icon, tone, say }) => (
									<Row
										key={filter}
										avatar={
											<Avatar icon={icon} tone={tone} />
										}
										title={say(among(filter).length)}
										onPress={() => setShown(filter)}
									/>
								))}
								{sheets.length > 1 && (
									<SheetChoice
										reading={reading}
										busy={draft.busy}
										mayLeave={async () =>
											!draft.edited ||
											(await mayDiscard())
										}
										onRead={onRead}
									/>
								)}
								{columns.length > 0 && (
									<HowItWasRead
										reading={reading}
										busy={draft.busy}
										onRead={onRead}
									/>
								)}
							</Card>
						)}
						<Chips
							label='Rows'
							options={filters}
							value={shown}
							onChange={setShown}
						/>
					</>
				}
				renderItem={row => (
					<ContactRow
						row={row}
						draft={draft}
						onFix={() => setFixing(row)}
					/>
				)}
				empty={{
					icon: ListChecks,
					title: 'None of these are left',
					action: {
						label: 'Show all rows',
						variant: 'outline',
						onPress: () => setShown('all')
					}
				}}
			/>
			{fixing && (
				<FixRow
					row={fixing}
					draft={draft}
					onClose={() => setFixing(null)}
				/>
			)}
		</Page>
	)
}

import { useIsFocused } from '@react-navigation/native'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { type ReactNode, useState } from 'react'

import {
	type Need,
	type NeedKind,
	listNeeds,
	needKind,
	totalNeeds
} from '@crime-watch/contract/needs'

import { AsScheme } from '@/components/layout/AsScheme'
import { Cell } from '@/components/layout/table/Cell'
import { TablePage } from '@/components/layout/table/TablePage'
import type { Column } from '@/components/layout/table/table.types'
import { Chips } from '@/components/ui/Chips'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useLastKnown } from '@/hooks/useLastKnown'
import { useList } from '@/hooks/useList'
import { useMe } from '@/hooks/useMe'
import { useStack } from '@/hooks/useStack'
import { sayWhen } from '@/utils/words'

import { useGalleryVisit } from '../../gallery/useGalleryVisit'
import { FromScheme } from '../FromScheme'
import { LeftOut } from '../LeftOut'
import { SchemeCell } from '../SchemeCell'
import { NeedDetail } from './NeedDetail'
import { NeedRow } from './NeedRow'
import { summarise } from './describe-need'
import { KINDS } from './kinds.data'

const keyOf = ({ kind, item }: Need): string => `${kind} ${item.id}`

function columnsFor(viewerId: string): Column<Need>[] {
	return [
		{
			title: 'What',
			share: 8,
			cell(need) {
				const { text, note } = summarise(need, viewerId)
				return <Cell strong text={text} note={note} />
			}
		},
		{
			title: 'Scheme',
			share: 6,
			cell: ({ schemeId }) => <SchemeCell schemeId={schemeId} />
		},
		{
			title: 'When',
			share: 3,
			cell(need) {
				const { at } = summarise(need, viewerId)
				return at && sayWhen(at)
			}
		}
	]
}

export function NeedsYou(): ReactNode {
	const me = useMe()
	const stack = useStack()
	// A sheet would stay over any screen opened from it.
	const focused = useIsFocused()
	const visit = useGalleryVisit()
	const [kind, setKind] = useState<NeedKind>()
	const [openKey, setOpenKey] = useState<string>()
	const list = useList(listNeeds, { query: { kind } })
	// The chips stay put while another kind loads.
	const counts = useLastKnown(list.page?.counts ?? null)
	const total = counts ? totalNeeds(counts) : 0
	const open = list.items.find(need => keyOf(need) === openKey)
	const close = (): void => setOpenKey(undefined)

	function openChat({ kind, schemeId, item }: Need): boolean {
		if (kind !== 'chat') return false
		stack.navigate('Conversation', { schemeId, threadId: item.id })
		return true
	}

	const chips = counts && (total > 0 || kind) && (
		<Chips
			label='Kind'
			value={kind ?? 'all'}
			onChange={chosen => setKind(chosen === 'all' ? undefined : chosen)}
			options={[
				{ value: 'all' as const, label: 'All', count: total },
				...needKind.options
					.filter(value => counts[value] > 0 || value === kind)
					.map(value => ({
						value,
						label: KINDS[value].chip,
						count: counts[value]
					}))
			]}
		/>
	)

	return (
		<>
			<TablePage
				title='Needs you'
				list={list}
				keyOf={keyOf}
				sectionOf={need => KINDS[need.kind].heading}
				header={
					<>
						{chips}
						<LeftOut except='agreement' />
					</>
				}
				empty={
					total > 0
						? {
								icon: CircleCheck,
								title: 'All of those are done',
								action: {
									label: 'Show the rest',
									onPress: () => setKind(undefined)
								}
							}
						: {
								icon: CircleCheck,
								title: 'Nothing needs you',
								hint: 'Approvals, requests, votes, meetings, chats and open incidents from all your schemes appear here.'
							}
				}
				row={need => (
					<FromScheme schemeId={need.schemeId}>
						<NeedRow
							need={need}
							onOpen={() => setOpenKey(keyOf(need))}
							onDone={close}
						/>
					</FromScheme>
				)}
				columns={columnsFor(me.id)}
				openElsewhere={openChat}
				prompt='Choose a row to deal with it here.'
				detail={need => (
					<NeedDetail need={need} visit={visit} onDone={close} />
				)}
			/>
			{open && focused && (
				<AsScheme schemeId={open.schemeId}>
					<Sheet title={summarise(open, me.id).text} onClose={close}>
						<NeedDetail need={open} visit={visit} onDone={close} />
					</Sheet>
				</AsScheme>
			)}
		</>
	)
}

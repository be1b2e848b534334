import MapPinned from 'lucide-react-native/icons/map-pinned'
import { type ReactNode, useState } from 'react'

import {
	type Organisation,
	listCoverage
} from '@crime-watch/contract/organisations'

import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'

import { useLastKnown } from '@/hooks/useLastKnown'
import { useList } from '@/hooks/useList'

import { CoverageCard } from './CoverageCard'

interface Props {
	organisation: Organisation
	header: ReactNode
}

export function Coverage({
	organisation: { id, kind },
	header
}: Props): ReactNode {
	const [q, setQ] = useState('')
	const [show, setShow] = useState<'all' | 'gaps'>('all')
	const list = useList(listCoverage, {
		params: { organisationId: id },
		query: { q, gaps: show === 'gaps' }
	})
	const counts = useLastKnown(list.page ?? null)
	const nothing = {
		title: 'No schemes yet',
		hint:
			kind === 'business'
				? 'A scheme appears once someone holds a membership for the business, or its Coordinator confirms a claim to a premises.'
				: 'A scheme appears once one of your people is an Authority in it.'
	}
	return (
		<PagedList
			list={list}
			layout='cards'
			keyOf={scheme => scheme.id}
			header={
				<>
					{header}
					<SearchBox label='Search schemes' onSearch={setQ} />
					<Chips
						label='Show'
						value={show}
						onChange={setShow}
						options={[
							{
								value: 'all',
								label: 'All schemes',
								count: counts?.total
							},
							{
								value: 'gaps',
								label: 'Gaps',
								count: counts?.gaps
							}
						]}
					/>
				</>
			}
			renderItem={scheme => (
				<CoverageCard organisationId={id} scheme={scheme} />
			)}
			empty={{
				icon: MapPinned,
				...(q
					? {
							title: 'No scheme matches',
							hint: 'Try another name or town.'
						}
					: counts?.total
						? {
								title: 'No gaps',
								hint: 'You have somebody in every scheme.'
							}
						: nothing)
			}}
		/>
	)
}

import Layers from 'lucide-react-native/icons/layers'
import { type ReactNode, useState } from 'react'

import { Chips } from '@/components/ui/Chips'
import { SearchBox } from '@/components/ui/SearchBox'
import { PagedList } from '@/components/ui/list/PagedList'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useMySchemes } from '@/hooks/useMySchemes'
import { optionsFrom } from '@/utils/options'
import { matches } from '@/utils/words'

import { SchemeRow } from './SchemeRow'
import { arrange } from './arrange'
import { useGrouping } from './useGrouping'

const GROUP_FROM = 4
const SEARCH_FROM = 7

const GROUPINGS = optionsFrom({
	pressing: 'Most pressing',
	town: 'Town',
	force: 'Force area'
})

interface Props {
	/** For the switcher, which leaves arranging to My schemes. */
	brief?: boolean
	/** Called once a scheme has become the one on Home. */
	onChosen: () => void
	header?: ReactNode
	footer?: ReactNode
}

export function SchemeList({
	brief,
	onChosen,
	header,
	footer
}: Props): ReactNode {
	const read = useMySchemes()
	const { chosen, choose } = useChosenScheme()
	const [search, setSearch] = useState('')
	const grouped = read.schemes.length >= GROUP_FROM
	const searchable = read.schemes.length >= SEARCH_FROM || !!search
	const regroupable = grouped && !brief
	const [grouping, regroup] = useGrouping(regroupable)
	const items = arrange(
		read.schemes.filter(({ scheme, forceName }) =>
			matches(search, scheme.name, scheme.town, forceName)
		),
		grouping
	)
	return (
		<PagedList
			list={{ ...read, items }}
			keyOf={({ mine }) => mine.scheme.id}
			sectionOf={grouped ? ({ section }) => section : undefined}
			header={
				(header || searchable || regroupable) && (
					<>
						{header}
						{searchable && (
							<SearchBox
								label='Search your schemes'
								onSearch={setSearch}
							/>
						)}
						{regroupable && (
							<Chips
								label='Group by'
								options={GROUPINGS}
								value={grouping}
								onChange={regroup}
							/>
						)}
					</>
				)
			}
			footer={footer}
			empty={
				search
					? {
							icon: Layers,
							title: 'No scheme matches',
							hint: 'Try part of its name, town or force area.'
						}
					: {
							icon: Layers,
							title: 'No schemes yet',
							hint: 'Join one with a code, or create your own.'
						}
			}
			renderItem={({ mine }) => (
				<SchemeRow
					mine={mine}
					brief={brief}
					current={mine.scheme.id === chosen?.scheme.id}
					onPress={() => {
						choose(mine.scheme.id)
						onChosen()
					}}
				/>
			)}
		/>
	)
}

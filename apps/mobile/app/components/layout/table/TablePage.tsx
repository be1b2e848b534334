import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click'
import { type ReactNode, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { PagedList, type PagedListProps } from '@/components/ui/list/PagedList'

import { useDesk } from '@/hooks/useDesk'

import { AsScheme } from '../AsScheme'
import { Page } from '../Page'
import type { PageHeaderProps } from '../PageHeader'
import { SchemeName } from '../SchemeName'
import { TableHead } from './TableHead'
import { TableRow } from './TableRow'
import type { Column } from './table.types'

interface Props<Item>
	extends
		PageHeaderProps,
		Omit<PagedListProps<Item>, 'renderItem' | 'layout' | 'footer'> {
	/** The page's footer. */
	footer?: ReactNode
	/** An item on a phone: its feature's own row. */
	row: (item: Item) => ReactNode
	columns: readonly Column<Item>[]
	/** Drawn beside the table for the chosen row. */
	detail: (item: Item) => ReactNode
	/** Opens an item that needs a screen of its own, and says whether it did. */
	openElsewhere?: (item: Item) => boolean
	/** Stands there until a row is chosen. */
	prompt: string
	/** Tick boxes before the column titles and each row of the table. */
	ticks?: { all: ReactNode; one: (item: Item) => ReactNode }
}

/** A list across schemes: rows on a phone, and at a desk a table with the detail beside it. */
export function TablePage<Item extends { schemeId: string }>({
	title,
	actions,
	footer,
	header,
	row,
	columns,
	detail,
	openElsewhere,
	prompt,
	ticks,
	...paged
}: Props<Item>): ReactNode {
	const desk = useDesk()
	const [chosenKey, choose] = useState<string>()
	const { list, keyOf } = paged
	// Read from the list, so that the detail goes when its row does.
	const chosen = list.items.find(item => keyOf(item) === chosenKey)
	const hasRows = list.items.length > 0

	const table = (
		<View className='flex-1 flex-row'>
			<View className='flex-1'>
				<PagedList
					{...paged}
					header={
						<>
							{header}
							{hasRows && (
								<TableHead
									columns={columns}
									leading={ticks?.all}
								/>
							)}
						</>
					}
					renderItem={item => (
						<TableRow
							item={item}
							columns={columns}
							current={item === chosen}
							leading={ticks?.one(item)}
							onPress={() => {
								if (!openElsewhere?.(item)) choose(keyOf(item))
							}}
						/>
					)}
				/>
			</View>
			<View
				role='region'
				aria-label='Detail'
				className='w-[36%] border-l border-rule'
			>
				{chosen ? (
					<ScrollView
						key={chosenKey}
						tabIndex={0}
						contentContainerClassName='gap-3 px-gutter pb-6 pt-1'
					>
						<AsScheme schemeId={chosen.schemeId}>
							<SchemeName schemeId={chosen.schemeId} />
							{detail(chosen)}
						</AsScheme>
					</ScrollView>
				) : (
					hasRows && (
						<View className='items-center gap-3 px-8 pt-32'>
							<Icon
								icon={MousePointerClick}
								size={36}
								tone='quiet'
							/>
							<Text tone='quiet' className='text-center'>
								{prompt}
							</Text>
						</View>
					)
				)}
			</View>
		</View>
	)

	return (
		<Page
			title={title}
			actions={actions}
			footer={footer}
			scroll={false}
			wide={desk}
		>
			{desk ? (
				table
			) : (
				<PagedList
					{...paged}
					header={header}
					renderItem={item => (
						<AsScheme key={keyOf(item)} schemeId={item.schemeId}>
							{row(item)}
						</AsScheme>
					)}
				/>
			)}
		</Page>
	)
}

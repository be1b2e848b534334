import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { type ReactNode, type Ref, useState } from 'react'
import { Platform, View } from 'react-native'

import { SHAPE } from '@crime-watch/contract/theme'

import type { List } from '@/hooks/useList'
import { cn } from '@/utils/cn'

import { EmptyState, type EmptyStateProps } from '../EmptyState'
import { Heading } from '../Heading'
import { LoadFailure } from '../LoadFailure'
import { Spinner } from '../Spinner'
import { RetryNotice } from './RetryNotice'

type Source<Item> = Pick<List<Item>, 'isLoading' | 'error' | 'refresh'> &
	Partial<Pick<List<Item>, 'loadMore' | 'isLoadingMore'>> & {
		items: readonly Item[]
	}

export interface PagedListProps<Item> {
	/** What `useList` returns, or a read with its `items`. */
	list: Source<Item>
	keyOf: (item: Item) => string
	renderItem: (item: Item) => ReactNode
	empty: EmptyStateProps
	/** A search box, filters and notices, which scroll away with the list. */
	header?: ReactNode
	footer?: ReactNode
	/** `rows` join into one card, `cards` stand apart, and a number makes a grid. */
	layout?: 'rows' | 'cards' | number
	/** Heads each run of rows for which it gives the same title. */
	sectionOf?: (item: Item) => string
	ref?: Ref<FlashListRef<Item>>
}

const GRID_GAP = 12

/** Fills a `<Page scroll={false}>` or a `<Sheet scroll={false}>`. */
export function PagedList<Item>({
	list,
	keyOf,
	renderItem,
	empty,
	header,
	footer,
	layout = 'rows',
	sectionOf,
	ref
}: PagedListProps<Item>): ReactNode {
	const { items, error } = list
	const [pulled, setPulled] = useState(false)
	const grid = typeof layout === 'number'
	const inset = grid ? GRID_GAP / 2 : 0

	async function pull(): Promise<void> {
		setPulled(true)
		await list.refresh()
		setPulled(false)
	}

	/** Whether a run of rows ends just before this index. */
	function breaksAt(index: number): boolean {
		const [before, after] = [items[index - 1], items[index]]
		return (
			before === undefined ||
			after === undefined ||
			sectionOf?.(before) !== sectionOf?.(after)
		)
	}

	const frame = (index: number): string =>
		layout === 'rows'
			? cn(
					'overflow-hidden bg-card',
					breaksAt(index) ? 'rounded-t-lg' : 'border-t border-rule',
					breaksAt(index + 1) && 'rounded-b-lg'
				)
			: cn('pb-3', grid && 'grow')

	return (
		<FlashList
			ref={ref}
			data={items}
			keyExtractor={keyOf}
			numColumns={grid ? layout : 1}
			renderItem={({ item, index }) => (
				<>
					{sectionOf && breaksAt(index) && (
						<Heading
							variant='label'
							tone='quiet'
							className={cn('pb-2', index > 0 && 'pt-5')}
						>
							{sectionOf(item)}
						</Heading>
					)}
					<View
						className={frame(index)}
						style={{ marginHorizontal: inset }}
					>
						{renderItem(item)}
					</View>
				</>
			)}
			// New items belong in view at the top, not above the fold.
			maintainVisibleContentPosition={{ disabled: true }}
			contentContainerStyle={{
				paddingHorizontal: SHAPE.gutter - inset,
				paddingBottom: SHAPE.gutter
			}}
			keyboardShouldPersistTaps='handled'
			keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
			tabIndex={0}
			refreshing={pulled}
			onRefresh={pull}
			onEndReached={list.loadMore}
			onEndReachedThreshold={1}
			ListHeaderComponent={
				<View
					className={cn('gap-3 pt-1', !!header && 'pb-3')}
					style={{ marginHorizontal: inset }}
				>
					{header}
				</View>
			}
			ListEmptyComponent={
				error ? (
					<LoadFailure error={error} onRetry={list.refresh} />
				) : list.isLoading ? (
					<Spinner />
				) : (
					<EmptyState {...empty} />
				)
			}
			ListFooterComponent={
				<View
					className='gap-3 pt-3'
					style={{ marginHorizontal: inset }}
				>
					{list.isLoadingMore && <Spinner />}
					{error && !error.offline && items.length > 0 && (
						<RetryNotice
							message={error.message}
							onRetry={list.refresh}
						/>
					)}
					{footer}
				</View>
			}
		/>
	)
}

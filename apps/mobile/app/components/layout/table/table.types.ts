import type { ReactNode } from 'react'

export interface Column<Item> {
	title: string
	/** Its part of the table's width, against the other columns'. */
	share: number
	/** A string is drawn as text. Nothing here may be pressed. */
	cell: (item: Item) => ReactNode
}

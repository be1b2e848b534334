import type { ReactNode } from 'react'

import type { MyScheme } from '@crime-watch/contract/my-schemes'
import { sayPlace } from '@crime-watch/contract/schemes'

import { SearchableTicks } from './SearchableTicks'

interface Props<Mine> {
	schemes: readonly Mine[]
	value: readonly string[]
	onChange: (schemeIds: string[]) => void
	whyNot?: (mine: Mine) => string | null
}

/** Ticks some of a person's schemes. */
export function SchemeTicks<Mine extends MyScheme>({
	schemes,
	whyNot,
	...ticks
}: Props<Mine>): ReactNode {
	const options = schemes.map(mine => ({
		value: mine.scheme.id,
		label: mine.scheme.name,
		hint: sayPlace(mine.scheme),
		whyNot: whyNot?.(mine)
	}))
	return <SearchableTicks options={options} {...ticks} />
}

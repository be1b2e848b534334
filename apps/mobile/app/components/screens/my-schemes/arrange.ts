import { fold } from '@crime-watch/contract/fold'
import type { MyScheme, SchemeGrouping } from '@crime-watch/contract/my-schemes'

import { callsFrom } from '@/utils/waiting'

export interface Placed {
	mine: MyScheme
	section: string
}

interface Section {
	/** Sorts the sections, and joins those that differ only in case or accents. */
	key: string
	title: string
}

function byNeed(mine: MyScheme): Section {
	if (mine.urgent > 0) return { key: '1', title: 'Urgent' }
	if (mine.favourite) return { key: '2', title: 'Favourites' }
	if (callsFrom(mine) > 0) return { key: '3', title: 'Waiting for you' }
	if (mine.barrier) return { key: '6', title: 'Out of reach' }
	if (mine.muted) return { key: '5', title: 'Muted' }
	return { key: '4', title: 'Up to date' }
}

const SECTIONS: Record<SchemeGrouping, (mine: MyScheme) => Section> = {
	pressing: byNeed,
	town: ({ scheme }) => ({ key: fold(scheme.town), title: scheme.town }),
	force: ({ forceName }) =>
		forceName
			? { key: `1${forceName}`, title: forceName }
			: { key: '2', title: 'No force area' }
}

/** Sections in order, each with its most pressing first. Ties stay in name order. */
export function arrange(
	schemes: MyScheme[],
	grouping: SchemeGrouping
): Placed[] {
	const keyed = schemes.map(mine => ({ mine, ...SECTIONS[grouping](mine) }))
	const titles = new Map(keyed.map(({ key, title }) => [key, title]))
	return keyed
		.sort(
			(a, b) =>
				Number(a.key > b.key) - Number(a.key < b.key) ||
				b.mine.urgent - a.mine.urgent ||
				callsFrom(b.mine) - callsFrom(a.mine) ||
				Number(b.mine.favourite) - Number(a.mine.favourite)
		)
		.map(({ mine, key, title }) => ({
			mine,
			section: titles.get(key) ?? title
		}))
}

import { format } from 'date-fns/format'

import type {
	EntryKind,
	EntryStatus,
	GalleryEntry
} from '@crime-watch/contract/gallery'
import { inLondon, londonDay, sayDay } from '@crime-watch/contract/london'

export const KIND_LABELS: Record<EntryKind, string> = {
	ban: 'Ban',
	interest: 'Person of interest'
}

export const EVERY_PREMISES = 'Every premises in the scheme'

export type Dated = Pick<
	GalleryEntry,
	'kind' | 'source' | 'status' | 'banStart' | 'banEnd'
>

const today = (): string => londonDay(new Date(Date.now()))

/** A saved copy can outlast the ban that it shows. */
export function statusToday({ status, banEnd }: Dated): EntryStatus {
	return status === 'active' && banEnd && banEnd < today()
		? 'expired'
		: status
}

export function isInForce(entry: Dated): boolean {
	return statusToday(entry) === 'active' && entry.banStart <= today()
}

/** The one date that matters most now. */
export function sayTerm({ banStart, banEnd }: Dated): string {
	if (banStart > today()) return `Starts ${sayDay(banStart)}`
	if (!banEnd) return 'No end date'
	return `${banEnd < today() ? 'Ended' : 'Until'} ${sayDay(banEnd)}`
}

/** "3 Mar 2027 to 2 Mar 2028" */
export function sayDates({ banStart, banEnd }: Dated): string {
	const say = (day: string): string => format(inLondon(day), 'd MMM yyyy')
	return banEnd
		? `${say(banStart)} to ${say(banEnd)}`
		: `From ${say(banStart)}, no end date`
}

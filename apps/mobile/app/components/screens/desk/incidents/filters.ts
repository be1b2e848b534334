import type { DeskFilters } from '@crime-watch/contract/desk'
import { CATEGORY_LABELS } from '@crime-watch/contract/incidents'
import { sayDay } from '@crime-watch/contract/london'
import type { MyScheme } from '@crime-watch/contract/my-schemes'

import type { IncidentFilterForm } from '@/schemas/incident-filter.schema'

/** What the filter sheet sets. */
export interface Filters extends IncidentFilterForm {
	premises: { id: string; name: string } | null
}

export const NO_FILTERS: Filters = {
	schemeId: null,
	town: null,
	category: null,
	premises: null,
	from: null,
	to: null
}

export function toQuery(filters: Filters): DeskFilters {
	const { schemeId, town, category, premises, from, to } = filters
	return {
		schemeIds: schemeId ? [schemeId] : undefined,
		town: town ?? undefined,
		category: category ?? undefined,
		premisesId: premises?.id,
		from: from ?? undefined,
		to: to ?? undefined
	}
}

/** Each filter that is on, in words. */
export function describeFilters(
	{ schemeId, town, category, premises, from, to }: Filters,
	schemes: readonly MyScheme[]
): { name: keyof Filters; label: string }[] {
	const chosen = schemes.find(({ scheme }) => scheme.id === schemeId)
	const labels = [
		['schemeId', schemeId && (chosen?.scheme.name ?? 'A former scheme')],
		['town', town],
		['category', category && CATEGORY_LABELS[category]],
		['premises', premises?.name],
		['from', from && `From ${sayDay(from)}`],
		['to', to && `To ${sayDay(to)}`]
	] as const
	return labels.flatMap(([name, label]) => (label ? [{ name, label }] : []))
}

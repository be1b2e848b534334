import { CATEGORY_LABELS, type Incident } from '@crime-watch/contract/incidents'

/** "Theft at Quay Stores" */
export function incidentTitle({
	category,
	venue
}: Pick<Incident, 'category' | 'venue'>): string {
	const what = category === 'other' ? 'Incident' : CATEGORY_LABELS[category]
	return `${what} at ${venue}`
}

import { sayDay } from '@crime-watch/contract/london'
import type { Person } from '@crime-watch/contract/people'
import {
	ACTIVITY_TYPES,
	type ActivityFilter
} from '@crime-watch/contract/reports'

/** As the server's filter, but with the person's name to show. */
export interface Filters extends Omit<ActivityFilter, 'userId'> {
	person?: Pick<Person, 'id' | 'displayName'>
}

export function toQuery({ person, ...rest }: Filters): ActivityFilter {
	return { ...rest, userId: person?.id }
}

/** Each filter that is on, in words. */
export function describeFilters(
	filters: Filters
): { name: keyof Filters; label: string }[] {
	const { person, type, from, to } = filters
	const labels = [
		['person', person?.displayName],
		['type', type && ACTIVITY_TYPES[type]],
		['from', from && `From ${sayDay(from)}`],
		['to', to && `To ${sayDay(to)}`]
	] as const
	return labels.flatMap(([name, label]) => (label ? [{ name, label }] : []))
}

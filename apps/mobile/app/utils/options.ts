import type { Option } from '@/types/option.types'

/** Turns a table of labels, and perhaps one of hints, into options. */
export function optionsFrom<Value extends string>(
	labels: Record<Value, string>,
	hints?: Partial<Record<Value, string>>
): Option<Value>[] {
	return (Object.keys(labels) as Value[]).map(value => ({
		value,
		label: labels[value],
		hint: hints?.[value]
	}))
}

/** The list without the value if it was there, and with it if it was not. */
export function toggled<Value>(
	values: readonly Value[],
	value: Value
): Value[] {
	return values.includes(value)
		? values.filter(other => other !== value)
		: [...values, value]
}

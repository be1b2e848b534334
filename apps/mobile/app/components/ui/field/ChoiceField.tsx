import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { Option } from '@/types/option.types'

import { ChoiceList } from '../list/ChoiceList'
import { FieldFrame } from './FieldFrame'
import { Select } from './Select'
import type { FieldProps } from './field.types'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	options: readonly Option[]
	/** Shows only the choice, for more than five or so options. */
	dropDown?: boolean
	/** Adds a first option with this label, which sets the field to null. */
	none?: string
}

export function ChoiceField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	options,
	dropDown,
	none
}: Props<Values, Parsed>): ReactNode {
	const {
		field: { ref, value, onChange },
		fieldState: { error }
	} = useController({ control: form.control, name })
	const choice = {
		ref,
		label,
		options: none ? [{ value: '', label: none }, ...options] : options,
		value: value ?? '',
		onChange: (chosen: string) => onChange(none ? chosen || null : chosen)
	}
	return (
		<FieldFrame
			label={label}
			hint={hint}
			error={error && (value ? error.message : 'Choose one.')}
		>
			{dropDown ? (
				<Select {...choice} invalid={!!error} />
			) : (
				<ChoiceList {...choice} />
			)}
		</FieldFrame>
	)
}

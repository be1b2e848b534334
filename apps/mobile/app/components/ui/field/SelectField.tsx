import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { Option } from '@/types/option.types'

import { FieldFrame } from './FieldFrame'
import { Select } from './Select'
import type { FieldProps } from './field.types'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	options: readonly Option[]
	/** Adds a first option with this label, which sets the field to null. */
	none?: string
}

export function SelectField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	options,
	none
}: Props<Values, Parsed>): ReactNode {
	const {
		field: { ref, value, onChange },
		fieldState: { error }
	} = useController({ control: form.control, name })
	return (
		<FieldFrame
			label={label}
			hint={hint}
			error={error && (value ? error.message : 'Choose one.')}
		>
			<Select
				ref={ref}
				label={label}
				options={
					none ? [{ value: '', label: none }, ...options] : options
				}
				value={value ?? ''}
				onChange={chosen => onChange(chosen || null)}
				invalid={!!error}
			/>
		</FieldFrame>
	)
}

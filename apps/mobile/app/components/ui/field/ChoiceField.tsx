import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { Option } from '@/types/option.types'

import { ChoiceList } from '../list/ChoiceList'
import { FieldFrame } from './FieldFrame'
import type { FieldProps } from './field.types'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	options: readonly Option[]
}

/** One of up to five or so, all in view. For more, use SelectField. */
export function ChoiceField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	options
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
			<ChoiceList
				ref={ref}
				label={label}
				options={options}
				value={value}
				onChange={onChange}
			/>
		</FieldFrame>
	)
}

import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { FieldFrame } from '@/components/ui/field/FieldFrame'
import type { FieldProps } from '@/components/ui/field/field.types'

import type { Option } from '@/types/option.types'

import { SearchableTicks } from './SearchableTicks'

export function SchemesField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	options
}: FieldProps<Values, Parsed> & { options: readonly Option[] }): ReactNode {
	const { field, fieldState } = useController({ control: form.control, name })
	return (
		<FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
			<SearchableTicks
				options={options}
				value={field.value}
				onChange={field.onChange}
			/>
		</FieldFrame>
	)
}

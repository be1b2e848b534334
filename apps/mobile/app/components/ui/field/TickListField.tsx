import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { Option } from '@/types/option.types'

import { TickList } from '../list/TickList'
import { FieldFrame } from './FieldFrame'
import type { FieldProps } from './field.types'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	options: readonly Option[]
	tickAll?: boolean
}

export function TickListField<Values extends FieldValues, Parsed>({
	form,
	name,
	hint,
	...list
}: Props<Values, Parsed>): ReactNode {
	const { field, fieldState } = useController({ control: form.control, name })
	return (
		<FieldFrame
			label={list.label}
			hint={hint}
			error={fieldState.error?.message}
		>
			<TickList
				{...list}
				value={field.value ?? []}
				onChange={field.onChange}
			/>
		</FieldFrame>
	)
}

import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { Card } from '../Card'
import { SwitchRow } from '../list/SwitchRow'
import { FieldFrame } from './FieldFrame'
import type { FieldProps } from './field.types'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	whyNot?: string | null
}

export function SwitchField<Values extends FieldValues, Parsed>({
	form,
	name,
	...row
}: Props<Values, Parsed>): ReactNode {
	const { field, fieldState } = useController({ control: form.control, name })
	return (
		<FieldFrame error={fieldState.error?.message}>
			<Card rows>
				<SwitchRow
					{...row}
					value={!!field.value}
					onChange={field.onChange}
				/>
			</Card>
		</FieldFrame>
	)
}

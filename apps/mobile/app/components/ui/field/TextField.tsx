import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { FieldFrame } from './FieldFrame'
import { Input, type InputProps } from './Input'
import type { FieldProps } from './field.types'
import { TEXT_KINDS } from './text-kinds.data'

export interface TextFieldProps<Values extends FieldValues, Parsed>
	extends FieldProps<Values, Parsed>, Omit<InputProps, 'value' | 'ref'> {
	kind?: keyof typeof TEXT_KINDS
	/** The keyboard's return key submits the form. */
	submits?: boolean
}

function wholeNumber(text: string): number | null {
	const digits = text.replace(/\D/g, '')
	return digits ? Number(digits) : null
}

export function TextField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	kind = 'text',
	submits,
	onChangeText,
	...input
}: TextFieldProps<Values, Parsed>): ReactNode {
	const {
		field: { ref, value, onChange, onBlur },
		fieldState: { error }
	} = useController({ control: form.control, name })
	return (
		<FieldFrame label={label} hint={hint} error={error?.message}>
			<Input
				ref={ref}
				aria-label={label}
				accessibilityHint={error?.message ?? hint}
				invalid={!!error}
				value={String(value ?? '')}
				onChangeText={text => {
					onChange(kind === 'number' ? wholeNumber(text) : text)
					onChangeText?.(text)
				}}
				onBlur={onBlur}
				enterKeyHint={submits ? 'go' : undefined}
				onSubmitEditing={submits ? form.submit : undefined}
				{...TEXT_KINDS[kind]}
				{...input}
			/>
		</FieldFrame>
	)
}

import type { ReactNode } from 'react'
import { type FieldValues, useFormState } from 'react-hook-form'
import { View } from 'react-native'

import type { SchemaForm } from '@/hooks/useSchemaForm'

import { Notice } from '../Notice'
import { Button, type ButtonProps } from '../button/Button'

interface Props<Values extends FieldValues, Parsed> extends Omit<
	ButtonProps,
	'onPress'
> {
	form: SchemaForm<Values, Parsed>
}

/** Submits the form, with any refusal that belongs to no field above it. */
export function SubmitButton<Values extends FieldValues, Parsed>({
	form,
	...button
}: Props<Values, Parsed>): ReactNode {
	const { errors, isSubmitting } = useFormState({ control: form.control })
	return (
		<View className='gap-3'>
			{!!errors.root?.message && (
				<Notice tone='danger'>{errors.root.message}</Notice>
			)}
			<Button busy={isSubmitting} onPress={form.submit} {...button} />
		</View>
	)
}

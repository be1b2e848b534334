import type { ReactNode } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import { likelyMeant } from '@crime-watch/contract/email-slips'

import { Button } from '@/components/ui/button/Button'
import { TextField, type TextFieldProps } from '@/components/ui/field/TextField'

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps<
	Values,
	Parsed
> {
	/** From `useSlipCheck`. It is offered for as long as the slip is there. */
	suggestion: string | null
}

/** Someone else's email address. */
export function AddressField<Values extends FieldValues, Parsed>({
	suggestion,
	...text
}: Props<Values, Parsed>): ReactNode {
	const { field } = useController({
		control: text.form.control,
		name: text.name
	})
	const stillThere =
		likelyMeant(String(field.value).trim().toLowerCase()) === suggestion
	return (
		<>
			<TextField kind='otherEmail' {...text} />
			{!!suggestion && stillThere && (
				<Button
					label={`Use ${suggestion}`}
					variant='outline'
					onPress={() => field.onChange(suggestion)}
				/>
			)}
		</>
	)
}

import Plus from 'lucide-react-native/icons/plus'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import {
	type FieldPath,
	type FieldValues,
	type PathValue,
	useWatch
} from 'react-hook-form'

import { Button } from '../button/Button'
import { IconButton } from '../button/IconButton'
import { TextField, type TextFieldProps } from './TextField'

interface Props<Values extends FieldValues, Parsed> extends TextFieldProps<
	Values,
	Parsed
> {
	/** The label of the button that adds a box. */
	add: string
	fewest?: number
	most: number
	/** Shown once there are `most`. Without it, the button goes away. */
	whyNoMore?: string
}

/** The form holds a list of texts. Each box is labelled with `label` and its number. */
export function TextListField<Values extends FieldValues, Parsed>({
	name,
	label,
	add,
	fewest = 0,
	most,
	whyNoMore,
	...box
}: Props<Values, Parsed>): ReactNode {
	const { form } = box
	const texts: string[] = useWatch({ control: form.control, name }) ?? []
	const full = texts.length >= most

	function change(next: string[]): void {
		// An error belongs to a position, which another text may now hold.
		form.clearErrors(name)
		form.setValue(name, next as PathValue<Values, typeof name>, {
			shouldDirty: true
		})
	}

	return (
		<>
			{texts.map((_, index) => (
				<TextField
					key={index}
					name={`${name}.${index}` as FieldPath<Values>}
					label={`${label} ${index + 1}`}
					trailing={
						texts.length > fewest && (
							<IconButton
								icon={Trash}
								label={`Remove ${label.toLowerCase()} ${index + 1}`}
								tone='quiet'
								onPress={() =>
									change(
										texts.filter((_, at) => at !== index)
									)
								}
							/>
						)
					}
					{...box}
				/>
			))}
			{(!full || !!whyNoMore) && (
				<Button
					label={add}
					variant='outline'
					icon={Plus}
					whyNot={full ? whyNoMore : null}
					onPress={() => change([...texts, ''])}
				/>
			)}
		</>
	)
}

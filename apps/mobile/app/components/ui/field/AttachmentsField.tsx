import ImagePlus from 'lucide-react-native/icons/image-plus'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'

import type { Attachment } from '@crime-watch/contract/attachments'

import { usePickFiles } from '@/hooks/usePickFiles'
import { findPicked } from '@/services/files/picked.service'

import { Card } from '../Card'
import { DraftFile } from '../attachments/DraftFile'
import { Button } from '../button/Button'
import { ActionCard } from '../overlay/ActionCard'
import { FieldFrame } from './FieldFrame'
import type { FieldProps } from './field.types'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	most: number
	imagesOnly?: boolean
	/** When editing, the attachments whose ids the form starts with. */
	existing?: readonly Attachment[]
}

/** Holds a list of ids. Submit the values through `enqueue` or `uploadPicked`. */
export function AttachmentsField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	most,
	imagesOnly,
	existing = []
}: Props<Values, Parsed>): ReactNode {
	const { field, fieldState } = useController({ control: form.control, name })
	const ids: string[] = field.value ?? []
	const [choosing, setChoosing] = useState(false)
	const { actions, picking } = usePickFiles({
		most: most - ids.length,
		imagesOnly,
		onPicked: picked =>
			field.onChange([
				...(form.getValues(name) ?? []),
				...picked.map(file => file.id)
			])
	})
	const files = ids.flatMap(
		id => findPicked(id) ?? existing.find(file => file.id === id) ?? []
	)
	const add = imagesOnly ? 'Add a photo' : 'Add a photo or document'
	return (
		<FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
			{files.length > 0 && (
				<Card rows>
					{files.map(file => (
						<DraftFile
							key={file.id}
							file={file}
							onRemove={() =>
								field.onChange(ids.filter(id => id !== file.id))
							}
						/>
					))}
				</Card>
			)}
			{ids.length < most && (
				<Button
					variant='outline'
					icon={imagesOnly ? ImagePlus : Paperclip}
					label={add}
					busy={picking}
					onPress={() => setChoosing(true)}
				/>
			)}
			{choosing && (
				<ActionCard
					title={add}
					actions={actions}
					onClose={() => setChoosing(false)}
				/>
			)}
		</FieldFrame>
	)
}

import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { Pressable, View } from 'react-native'

import { type Premises, getPremises } from '@crime-watch/contract/premises'

import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { IconButton } from '@/components/ui/button/IconButton'
import { FieldFrame } from '@/components/ui/field/FieldFrame'
import type { FieldProps } from '@/components/ui/field/field.types'

import { skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { cn } from '@/utils/cn'

import { PremisesSheet } from './PremisesSheet'

interface Props<Values extends FieldValues, Parsed> extends FieldProps<
	Values,
	Parsed
> {
	/** Only the premises that the viewer manages. One must then stay chosen. */
	managed?: boolean
}

/** The form holds the id of one of the scheme's premises, or null. */
export function PremisesField<Values extends FieldValues, Parsed>({
	form,
	name,
	label,
	hint,
	managed
}: Props<Values, Parsed>): ReactNode {
	const { schemeId } = useScheme()
	const {
		field: { ref, value: premisesId, onChange },
		fieldState: { error }
	} = useController({ control: form.control, name })
	const [open, setOpen] = useState(false)
	const [picked, setPicked] = useState<Premises>()
	const known = picked?.id === premisesId ? picked : undefined
	const read = useRead(
		getPremises,
		premisesId && !known ? { params: { schemeId, premisesId } } : skip
	)
	const shown = premisesId
		? ((known ?? read.data)?.name ?? 'One chosen')
		: 'Choose'

	return (
		<FieldFrame label={label} hint={hint} error={error?.message}>
			<View
				className={cn(
					'flex-row items-center rounded-lg border bg-card dark:bg-input',
					error ? 'border-danger' : 'border-edge'
				)}
			>
				<Pressable
					ref={ref}
					role='button'
					aria-label={`${label}: ${shown}`}
					aria-expanded={open}
					onPress={() => setOpen(true)}
					className='min-h-[50px] flex-1 flex-row items-center gap-2 rounded-lg px-3 py-2 active:opacity-70'
				>
					<Text
						tone={premisesId ? 'ink' : 'quiet'}
						className='shrink grow'
					>
						{shown}
					</Text>
					<Icon icon={ChevronDown} tone='quiet' />
				</Pressable>
				{!!premisesId && !managed && (
					<IconButton
						icon={X}
						label='Choose no premises'
						tone='quiet'
						onPress={() => onChange(null)}
					/>
				)}
			</View>
			{open && (
				<PremisesSheet
					title={label}
					managed={managed}
					mayAdd
					onChoose={premises => {
						setPicked(premises)
						onChange(premises.id)
					}}
					onClose={() => setOpen(false)}
				/>
			)}
		</FieldFrame>
	)
}

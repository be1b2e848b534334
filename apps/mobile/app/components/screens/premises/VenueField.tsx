import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'
import { type FieldValues, useController } from 'react-hook-form'
import { View } from 'react-native'

import { PAGE_SIZE } from '@crime-watch/contract/paging'
import { listPremises } from '@crime-watch/contract/premises'

import { Card } from '@/components/ui/Card'
import { IconButton } from '@/components/ui/button/IconButton'
import { TextField } from '@/components/ui/field/TextField'
import type { FieldProps } from '@/components/ui/field/field.types'

import { useList } from '@/hooks/useList'
import { useScheme } from '@/hooks/useScheme'
import { matches } from '@/utils/words'

import { PremisesRow } from './PremisesRow'
import { PremisesSheet } from './PremisesSheet'

const MOST_SUGGESTED = 4

/** The form holds a name: one of the scheme's premises, or any other place. */
export function VenueField<Values extends FieldValues, Parsed>(
	field: FieldProps<Values, Parsed>
): ReactNode {
	const { schemeId } = useScheme()
	const {
		field: { value, onChange }
	} = useController({ control: field.form.control, name: field.name })
	const [browsing, setBrowsing] = useState(false)
	const [typing, setTyping] = useState(false)
	// Suggestions come from a saved list, so that they work with no signal.
	const { items } = useList(listPremises, {
		params: { schemeId },
		query: { limit: PAGE_SIZE.most }
	})
	const typed = String(value ?? '').trim()
	const suggested =
		typing && typed
			? items
					.filter(
						({ name }) => name !== typed && matches(typed, name)
					)
					.slice(0, MOST_SUGGESTED)
			: []

	function choose({ name }: { name: string }): void {
		onChange(name)
		setTyping(false)
	}

	return (
		<View className='gap-2'>
			<TextField
				hint={
					items.length > 0
						? 'Choose a premises, or type any place.'
						: undefined
				}
				{...field}
				kind='words'
				onChangeText={() => setTyping(true)}
				trailing={
					items.length > 0 && (
						<IconButton
							icon={Store}
							label='Choose from the premises'
							tone='link'
							onPress={() => setBrowsing(true)}
						/>
					)
				}
			/>
			{suggested.length > 0 && (
				<Card rows>
					{suggested.map(premises => (
						<PremisesRow
							key={premises.id}
							premises={premises}
							onPress={() => choose(premises)}
						/>
					))}
				</Card>
			)}
			{browsing && (
				<PremisesSheet
					title={field.label}
					onChoose={choose}
					onClose={() => setBrowsing(false)}
				/>
			)}
		</View>
	)
}

import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { View } from 'react-native'

import { GALLERY_LIMITS } from '@crime-watch/contract/gallery'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { FieldFrame } from '@/components/ui/field/FieldFrame'

import { EVERY_PREMISES } from '../gallery/describe-entry'
import { VenueField } from '../premises/VenueField'
import type { EntryForm } from './useEntryForm'

/** A box for each venue, so that nothing typed is left out for want of a tap. */
export function VenuesField({ form }: { form: EntryForm }): ReactNode {
	const venues = useWatch({ control: form.control, name: 'venues' }) ?? []

	function change(next: string[]): void {
		form.clearErrors('venues')
		form.setValue('venues', next, { shouldDirty: true })
	}

	return (
		<FieldFrame label='Banned from'>
			{venues.length === 0 && <Text>{EVERY_PREMISES}</Text>}
			{venues.map((_, at) => (
				<View key={at}>
					<VenueField
						form={form}
						name={`venues.${at}`}
						label={`Venue ${at + 1}`}
						hint=''
					/>
					<Button
						label='Remove'
						spoken={`Remove venue ${at + 1}`}
						variant='quiet'
						className='self-end'
						onPress={() =>
							change(venues.filter((__, other) => other !== at))
						}
					/>
				</View>
			))}
			{venues.length < GALLERY_LIMITS.venues && (
				<Button
					label={
						venues.length > 0
							? 'Add another venue'
							: 'Name certain venues instead'
					}
					icon={Plus}
					variant='outline'
					onPress={() => change([...venues, ''])}
				/>
			)}
		</FieldFrame>
	)
}

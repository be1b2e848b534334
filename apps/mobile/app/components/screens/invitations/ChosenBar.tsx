import type { ReactNode } from 'react'
import { View } from 'react-native'

import { printSlips } from '@crime-watch/contract/joining'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useSaveFile } from '@/hooks/useSaveFile'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

import type { BulkActions } from './useBulkActions'

interface Props {
	ids: string[]
	bulk: BulkActions
	slipsOnly: boolean
}

export function ChosenBar({ ids, bulk, slipsOnly }: Props): ReactNode {
	const what = counted(ids.length, 'invitation')
	const none = ids.length === 0
	const { schemeId } = useScheme()
	const { save } = useSaveFile()
	const saveSlips = (): Promise<void> =>
		save({
			name: 'invitation-slips.pdf',
			mime: 'application/pdf',
			content: () =>
				callApi(printSlips, { params: { schemeId }, body: { ids } })
		})
	if (slipsOnly)
		return (
			<Button
				label={
					none
						? 'Print slips'
						: `Print ${counted(ids.length, 'slip')}`
				}
				disabled={none}
				onPress={saveSlips}
			/>
		)
	return (
		<>
			<Text variant='label' aria-live='polite' className='text-center'>
				{none ? 'Tick some invitations' : `${what} chosen`}
			</Text>
			<View className='flex-row flex-wrap gap-2'>
				<Button
					label='Revoke'
					spoken={`Revoke ${what}`}
					variant='outline'
					className='grow'
					disabled={none}
					onPress={() => bulk.run('revoke', { ids }, what)}
				/>
				<Button
					label='Print slips'
					variant='outline'
					className='grow'
					disabled={none}
					onPress={saveSlips}
				/>
				<Button
					label='Resend'
					spoken={`Resend ${what}`}
					className='grow'
					disabled={none}
					onPress={() => bulk.run('resend', { ids }, what)}
				/>
			</View>
		</>
	)
}

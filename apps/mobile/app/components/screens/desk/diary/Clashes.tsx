import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { DiaryEntry } from '@crime-watch/contract/meetings'

import { Notice } from '@/components/ui/Notice'

import { useMySchemes } from '@/hooks/useMySchemes'
import { counted } from '@/utils/words'

import { sayMeetingTime } from '../../meetings/describe-meeting'

export function Clashes({ meeting }: { meeting: DiaryEntry }): ReactNode {
	const { schemes } = useMySchemes()
	const { clashes, clashCount } = meeting
	if (clashCount === 0) return null
	const lines = clashes.map(other => {
		const where = schemes.find(({ scheme }) => scheme.id === other.schemeId)
		return [other.title, where?.scheme.name, sayMeetingTime(other, 'EEE')]
			.filter(Boolean)
			.join(' · ')
	})
	if (clashCount > clashes.length)
		lines.push(`And ${counted(clashCount - clashes.length, 'other')}`)
	return (
		<View className='w-full'>
			<Notice tone='warning' title='Clashes with'>
				{lines.join('\n')}
			</Notice>
		</View>
	)
}

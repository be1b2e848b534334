import CalendarRange from 'lucide-react-native/icons/calendar-range'
import ListFilter from 'lucide-react-native/icons/list-filter'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import type { AreaChoice } from '@crime-watch/contract/area-report'
import { listMyOrganisations } from '@crime-watch/contract/organisations'

import { Card } from '@/components/ui/Card'
import { Button } from '@/components/ui/button/Button'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useList } from '@/hooks/useList'
import { counted } from '@/utils/words'

import { LeftOut } from '../desk/LeftOut'
import { PeriodSheet } from './PeriodSheet'
import { SchemesSheet } from './SchemesSheet'

interface Props {
	choice: AreaChoice
	onChange: (choice: AreaChoice) => void
}

export function AreaChoices({ choice, onChange }: Props): ReactNode {
	const { schemeIds, from, ours = false } = choice
	const [sheet, setSheet] = useState<'schemes' | 'dates' | null>(null)
	const inBusiness = useList(listMyOrganisations).items.some(
		({ kind }) => kind === 'business'
	)
	const close = (): void => setSheet(null)

	function choose(part: AreaChoice): void {
		onChange({ ...choice, ...part })
		close()
	}

	return (
		<>
			<View className='flex-row flex-wrap gap-2'>
				<Button
					label={
						schemeIds
							? counted(schemeIds.length, 'scheme')
							: 'All schemes'
					}
					variant='outline'
					icon={ListFilter}
					onPress={() => setSheet('schemes')}
				/>
				<Button
					label={from ? 'Chosen dates' : '12 months'}
					variant='outline'
					icon={CalendarRange}
					onPress={() => setSheet('dates')}
				/>
			</View>
			{(inBusiness || ours) && (
				<Card rows>
					<SwitchRow
						label='Our premises only'
						value={ours}
						onChange={on => choose({ ours: on || undefined })}
					/>
				</Card>
			)}
			{!schemeIds && <LeftOut />}
			{sheet === 'schemes' && (
				<SchemesSheet
					schemeIds={schemeIds}
					onChoose={ids => choose({ schemeIds: ids })}
					onClose={close}
				/>
			)}
			{sheet === 'dates' && (
				<PeriodSheet
					period={choice}
					onChoose={choose}
					onClose={close}
				/>
			)}
		</>
	)
}

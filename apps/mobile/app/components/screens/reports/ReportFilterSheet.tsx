import UserRound from 'lucide-react-native/icons/user-round'
import { type ReactNode, useState } from 'react'

import { londonDay } from '@crime-watch/contract/london'
import { ACTIVITY_TYPES } from '@crime-watch/contract/reports'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateField } from '@/components/ui/field/DateField'
import { FilterPicker } from '@/components/ui/field/FilterPicker'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { useScheme } from '@/hooks/useScheme'
import { reportFilterForm } from '@/schemas/report-filter.schema'
import { optionsFrom } from '@/utils/options'

import { MemberSheet } from '../premises/MemberSheet'
import type { Filters } from './filters'

interface Props {
	filters: Filters
	onChange: (filters: Filters) => void
	onClose: () => void
}

export function ReportFilterSheet({
	filters,
	onChange,
	onClose
}: Props): ReactNode {
	const { may } = useScheme()
	const [person, setPerson] = useState(filters.person)
	const [picking, setPicking] = useState(false)
	const form = useSchemaForm({
		schema: reportFilterForm,
		guard: false,
		defaults: {
			type: filters.type ?? null,
			from: filters.from ?? null,
			to: filters.to ?? null
		},
		onSubmit: chosen => {
			onChange({ ...chosen, person })
			onClose()
		}
	})
	const today = londonDay(new Date())

	if (picking)
		return (
			<MemberSheet
				title='Whose activity?'
				whyNot={() => null}
				onChoose={({ userId, displayName }) => {
					if (userId) setPerson({ id: userId, displayName })
					setPicking(false)
				}}
				onClose={() => setPicking(false)}
			/>
		)
	return (
		<Sheet
			title='Filter the report'
			onClose={onClose}
			footer={<SubmitButton form={form} label='Show activity' />}
		>
			{may('readReports') && (
				<FilterPicker
					label='Person'
					icon={UserRound}
					picked={person?.displayName}
					none='Everyone'
					onPick={() => setPicking(true)}
					onClear={() => setPerson(undefined)}
				/>
			)}
			<ChoiceField
				dropDown
				form={form}
				name='type'
				label='Type'
				none='Every type'
				options={optionsFrom(ACTIVITY_TYPES)}
			/>
			<DateField
				form={form}
				name='from'
				label='First day'
				latest={today}
			/>
			<DateField form={form} name='to' label='Last day' latest={today} />
		</Sheet>
	)
}

import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'

import { CATEGORY_LABELS } from '@crime-watch/contract/incidents'
import { londonDay } from '@crime-watch/contract/london'

import { ChoiceField } from '@/components/ui/field/ChoiceField'
import { DateField } from '@/components/ui/field/DateField'
import { FilterPicker } from '@/components/ui/field/FilterPicker'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { useSchemaForm } from '@/hooks/useSchemaForm'
import { incidentFilterForm } from '@/schemas/incident-filter.schema'
import { optionsFrom } from '@/utils/options'

import { PickPremises } from './PickPremises'
import type { Filters } from './filters'

interface Props {
	filters: Filters
	onChange: (filters: Filters) => void
	onClose: () => void
}

export function IncidentFilterSheet({
	filters,
	onChange,
	onClose
}: Props): ReactNode {
	const schemes = useOpenSchemes().map(mine => mine.scheme)
	const [premises, setPremises] = useState(filters.premises)
	const [picking, setPicking] = useState(false)
	const form = useSchemaForm({
		schema: incidentFilterForm,
		guard: false,
		defaults: filters,
		onSubmit: chosen => {
			onChange({ ...chosen, premises })
			onClose()
		}
	})
	const towns = new Map(schemes.map(({ town }) => [town.toLowerCase(), town]))
	const today = londonDay(new Date())

	if (picking)
		return (
			<PickPremises
				onChoose={setPremises}
				onClose={() => setPicking(false)}
			/>
		)
	return (
		<Sheet
			title='Filter incidents'
			onClose={onClose}
			footer={<SubmitButton form={form} label='Show incidents' />}
		>
			<ChoiceField
				dropDown
				form={form}
				name='schemeId'
				label='Scheme'
				none='Every scheme'
				options={schemes.map(({ id, name, town }) => ({
					value: id,
					label: name,
					hint: town
				}))}
			/>
			<ChoiceField
				dropDown
				form={form}
				name='town'
				label='Town'
				none='Every town'
				options={[...towns.values()]
					.sort()
					.map(town => ({ value: town, label: town }))}
			/>
			<ChoiceField
				dropDown
				form={form}
				name='category'
				label='Category'
				none='Every category'
				options={optionsFrom(CATEGORY_LABELS)}
			/>
			<FilterPicker
				label='Premises'
				icon={Store}
				picked={premises?.name}
				none='All premises'
				onPick={() => setPicking(true)}
				onClear={() => setPremises(null)}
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

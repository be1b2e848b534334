import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Period, periodOf } from '@crime-watch/contract/area-report'
import { londonDay } from '@crime-watch/contract/london'

import { Button } from '@/components/ui/button/Button'
import { DateField } from '@/components/ui/field/DateField'
import { SubmitButton } from '@/components/ui/field/SubmitButton'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { useSchemaForm } from '@/hooks/useSchemaForm'
import { periodForm } from '@/schemas/area-report.schema'

const SHORTCUTS = { 'This month': 1, '3 months': 3, '12 months': 12 }

interface Props {
	period: Partial<Period>
	onChoose: (period: Period) => void
	onClose: () => void
}

export function PeriodSheet({ period, onChoose, onClose }: Props): ReactNode {
	const today = londonDay(new Date())
	const form = useSchemaForm({
		schema: periodForm,
		guard: false,
		defaults: periodOf(period, today),
		onSubmit: onChoose
	})
	return (
		<Sheet
			title='Dates'
			onClose={onClose}
			footer={<SubmitButton form={form} label='Show the report' />}
		>
			<View className='flex-row flex-wrap gap-2'>
				{Object.entries(SHORTCUTS).map(([label, months]) => (
					<Button
						key={label}
						label={label}
						variant='outline'
						onPress={() => onChoose(periodOf({}, today, months))}
					/>
				))}
			</View>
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

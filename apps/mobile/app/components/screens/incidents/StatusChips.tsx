import type { ReactNode } from 'react'

import {
	INCIDENT_STATUS_LABELS,
	type IncidentStatus
} from '@crime-watch/contract/incidents'

import { Chips } from '@/components/ui/Chips'

import { optionsFrom } from '@/utils/options'

const OPTIONS = optionsFrom({ all: 'All', ...INCIDENT_STATUS_LABELS })

interface Props {
	/** Undefined for all. */
	status: IncidentStatus | undefined
	onChange: (status: IncidentStatus | undefined) => void
}

export function StatusChips({ status, onChange }: Props): ReactNode {
	return (
		<Chips
			label='Status'
			options={OPTIONS}
			value={status ?? 'all'}
			onChange={chosen => onChange(chosen === 'all' ? undefined : chosen)}
		/>
	)
}

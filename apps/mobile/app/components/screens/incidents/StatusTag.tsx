import type { ReactNode } from 'react'

import {
	INCIDENT_STATUS_LABELS,
	type IncidentStatus
} from '@crime-watch/contract/incidents'

import { Tag } from '@/components/ui/Tag'

const TONES = { open: 'warning', reviewing: 'info', closed: 'quiet' } as const

export function StatusTag({ status }: { status: IncidentStatus }): ReactNode {
	return <Tag tone={TONES[status]} label={INCIDENT_STATUS_LABELS[status]} />
}

import { countAlerts } from '@crime-watch/contract/posts'

import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useRead } from '@/hooks/useRead'
import { useWaitingElsewhere } from '@/hooks/useWaitingElsewhere'
import { waitingIn } from '@/utils/waiting'

import type { Destination } from './destinations.data'

/** My schemes counts only the others, so it stays quiet for someone with one. */
export function useBarCounts(): Partial<Record<Destination['name'], number>> {
	const elsewhere = useWaitingElsewhere()
	const { chosen } = useChosenScheme()
	const alerts = useRead(countAlerts).data
	return {
		Home: chosen ? waitingIn(chosen) : 0,
		MySchemes: elsewhere,
		Alerts: alerts?.calling
	}
}

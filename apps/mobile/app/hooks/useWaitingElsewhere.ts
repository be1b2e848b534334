import { countAlerts } from '@crime-watch/contract/posts'

import { waitingElsewhere } from '@/utils/waiting'

import { useChosenScheme } from './useChosenScheme'
import { useMySchemes } from './useMySchemes'
import { useRead } from './useRead'

/** How many things wait in the schemes other than the one on Home. */
export function useWaitingElsewhere(): number {
	const { schemes } = useMySchemes()
	const { chosen } = useChosenScheme()
	return waitingElsewhere(schemes, chosen, useRead(countAlerts).data)
}

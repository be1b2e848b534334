import { useChosenScheme } from '@/hooks/useChosenScheme'
import { useMySchemes } from '@/hooks/useMySchemes'
import { waitingIn } from '@/utils/waiting'

import type { Destination } from './destinations.data'

/** My schemes counts only the others, so it stays quiet for someone with one. */
export function useBarCounts(): Partial<Record<Destination['name'], number>> {
	const { schemes } = useMySchemes()
	const { chosen } = useChosenScheme()
	const here = chosen ? waitingIn(chosen) : 0
	return { Home: here, MySchemes: waitingIn(...schemes) - here }
}

import { useMemo } from 'react'

import type { MyScheme } from '@crime-watch/contract/my-schemes'

import { useMySchemes } from './useMySchemes'

/** The person's schemes to which they have access now. */
export function useOpenSchemes(): MyScheme[] {
	const { schemes } = useMySchemes()
	return useMemo(() => schemes.filter(mine => !mine.barrier), [schemes])
}

import type { ReactNode } from 'react'

import { getInviteProgress } from '@crime-watch/contract/invite-follow-up'

import { Count } from '@/components/ui/Count'

import { skip, useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

export function ReissueCount(): ReactNode {
	const { schemeId, may } = useScheme()
	const { data } = useRead(
		getInviteProgress,
		may('runScheme') ? { params: { schemeId } } : skip
	)
	return !!data?.stranded && <Count count={data.stranded} />
}

import type { ReactNode } from 'react'

import type { Barrier } from '@crime-watch/contract/membership'

import { Notice } from '@/components/ui/Notice'

import { useMySchemes } from '@/hooks/useMySchemes'
import { counted } from '@/utils/words'

const NAMED = 3

const REASONS: Partial<Record<Barrier, string>> = {
	agreement: 'rules to accept',
	two_step: 'needs two-step sign-in',
	suspended: 'you are suspended',
	closed: 'closed'
}

/** Names the schemes that a list cannot show, so that a gap is not taken for a quiet week. */
export function LeftOut({ except }: { except?: Barrier }): ReactNode {
	const missing = useMySchemes().schemes.flatMap(({ scheme, barrier }) => {
		const reason = barrier && barrier !== except && REASONS[barrier]
		return reason ? `${scheme.name} (${reason})` : []
	})
	if (missing.length === 0) return null
	const more = missing.length - NAMED
	return (
		<Notice tone='warning'>
			Not shown: {missing.slice(0, NAMED).join(', ')}
			{more > 0 && ` and ${counted(more, 'other')}`}.
		</Notice>
	)
}

import type { ReactNode } from 'react'

import { Cell } from '@/components/layout/table/Cell'

import { useOptionalScheme } from '@/hooks/useOptionalScheme'

export function SchemeCell({ schemeId }: { schemeId: string }): ReactNode {
	const standing = useOptionalScheme(schemeId)
	return standing && <Cell text={standing.scheme.name} />
}

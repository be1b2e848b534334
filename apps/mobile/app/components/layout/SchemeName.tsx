import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

import { useMySchemes } from '@/hooks/useMySchemes'

/** Tells someone in many schemes which one they are acting in. */
export function SchemeName({ schemeId }: { schemeId: string }): ReactNode {
	const { schemes } = useMySchemes()
	return (
		<Text variant='label' tone='link' numberOfLines={1}>
			{schemes.find(({ scheme }) => scheme.id === schemeId)?.scheme.name}
		</Text>
	)
}

import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

import { useMySchemes } from '@/hooks/useMySchemes'

interface Props {
	schemeId: string
	/** For a page's header, which has no room for a second. */
	oneLine?: boolean
}

/** Tells someone in many schemes which one they are acting in. */
export function SchemeName({ schemeId, oneLine }: Props): ReactNode {
	const { schemes } = useMySchemes()
	return (
		<Text variant='label' tone='link' numberOfLines={oneLine ? 1 : 2}>
			{schemes.find(({ scheme }) => scheme.id === schemeId)?.scheme.name}
		</Text>
	)
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { SchemeName } from '@/components/layout/SchemeName'

interface Props {
	schemeId: string
	children: ReactNode
}

/** Heads a feature's own row with its scheme's name. */
export function FromScheme({ schemeId, children }: Props): ReactNode {
	return (
		<>
			<View className='-mb-1.5 px-gutter pt-3'>
				<SchemeName schemeId={schemeId} />
			</View>
			{children}
		</>
	)
}

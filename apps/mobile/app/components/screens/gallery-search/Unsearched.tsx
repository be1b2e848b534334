import type { ReactNode } from 'react'

import type { UnsearchedScheme } from '@crime-watch/contract/gallery-search'
import { BARRIER_MESSAGES } from '@crime-watch/contract/membership'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'
import { counted } from '@/utils/words'

/** Names each scheme left out, so that no result is taken to mean "not banned". */
export function Unsearched({
	schemes
}: {
	schemes: UnsearchedScheme[]
}): ReactNode {
	const stack = useStack()
	if (schemes.length === 0) return null
	return (
		<>
			<Notice
				tone='warning'
				title={`${counted(schemes.length, 'scheme was', 'schemes were')} not searched`}
			>
				This person could be banned there without showing here.
			</Notice>
			<Card rows>
				{schemes.map(({ schemeId, name, barrier }) => (
					<Row
						key={schemeId}
						title={name}
						preview={BARRIER_MESSAGES[barrier]}
						onPress={
							barrier === 'agreement'
								? () =>
										stack.navigate('SchemeRules', {
											schemeId
										})
								: undefined
						}
					/>
				))}
			</Card>
		</>
	)
}

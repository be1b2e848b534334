import Moon from 'lucide-react-native/icons/moon'
import type { ReactNode } from 'react'

import {
	type AreaReport,
	QUIET_MEANS,
	quietSchemes,
	sayLastActive,
	sayUnmeasured
} from '@crime-watch/contract/area-report'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import { useStack } from '@/hooks/useStack'

export function QuietSchemes({ report }: { report: AreaReport }): ReactNode {
	const stack = useStack()
	const quiet = quietSchemes(report)
	const unmeasured = sayUnmeasured(report)
	return (
		<>
			{report.totals.membersActive !== null && (
				<Section
					title='Quiet schemes'
					hint={
						quiet.length > 0 ? QUIET_MEANS : 'None has gone quiet.'
					}
				>
					{quiet.length > 0 && (
						<Card rows>
							{quiet.map(scheme => (
								<Row
									key={scheme.schemeId}
									icon={Moon}
									title={scheme.name}
									preview={`${scheme.town}. ${sayLastActive(scheme)}.`}
									onPress={() =>
										stack.navigate('Members', {
											schemeId: scheme.schemeId
										})
									}
								/>
							))}
						</Card>
					)}
				</Section>
			)}
			{!!unmeasured && <Notice>{unmeasured}</Notice>}
		</>
	)
}

import { type ReactNode, useState } from 'react'

import {
	type PremisesFigures,
	type SchemeFigures,
	busiest
} from '@crime-watch/contract/area-report'

import { BarChart } from '@/components/ui/BarChart'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'

const AT_FIRST = 6

interface Props {
	kind: 'scheme' | 'premises'
	places: readonly (SchemeFigures | PremisesFigures)[]
}

export function PlacesChart({ kind, places }: Props): ReactNode {
	const [whole, setWhole] = useState(false)
	return (
		<Section title={`By ${kind}`}>
			<Card>
				<BarChart
					label={`Incidents by ${kind}`}
					bars={busiest(whole ? places : places.slice(0, AT_FIRST))}
				/>
				{places.length > AT_FIRST && (
					<Button
						variant='quiet'
						label={
							whole
								? `Show the busiest ${AT_FIRST}`
								: `Show all ${places.length}`
						}
						onPress={() => setWhole(!whole)}
					/>
				)}
			</Card>
		</Section>
	)
}

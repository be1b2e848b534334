import type { ReactNode } from 'react'

import { listCoordinators } from '@crime-watch/contract/schemes'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'

export function WhomToAsk(): ReactNode {
	const { schemeId } = useScheme()
	const coordinators = useRead(listCoordinators, { params: { schemeId } })
		.data?.items
	if (!coordinators?.length) return null
	return (
		<Section title='Whom to ask'>
			<Card rows>
				{coordinators.map(person => (
					<Row
						key={person.id}
						avatar={<Avatar name={person.displayName} />}
						title={person.displayName}
						badge={person.badge}
						preview='Coordinator'
					/>
				))}
			</Card>
		</Section>
	)
}

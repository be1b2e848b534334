import type { ReactNode } from 'react'

import type { BulkResult, Member } from '@crime-watch/contract/members'

import { Card } from '@/components/ui/Card'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

const OUTCOMES = {
	refused: { label: 'Not changed', tone: 'danger' },
	changed: { label: 'Done', tone: 'success' },
	unchanged: { label: 'Already so', tone: 'quiet' }
} as const

interface Props {
	chosen: Member[]
	results: BulkResult[]
	onClose: () => void
}

export function BulkResults({ chosen, results, onClose }: Props): ReactNode {
	const names = new Map(chosen.map(member => [member.id, member.displayName]))
	const having = (outcome: string): BulkResult[] =>
		results.filter(result => result.outcome === outcome)
	return (
		<Sheet
			title={`Changed ${having('changed').length} of ${results.length}`}
			onClose={onClose}
			footer={<Button label='Done' onPress={onClose} />}
		>
			<Card rows>
				{Object.keys(OUTCOMES)
					.flatMap(having)
					.map(({ membershipId, outcome, reason }) => (
						<Row
							key={membershipId}
							title={names.get(membershipId) ?? ''}
							preview={reason}
							trailing={<Tag {...OUTCOMES[outcome]} />}
						/>
					))}
			</Card>
		</Sheet>
	)
}

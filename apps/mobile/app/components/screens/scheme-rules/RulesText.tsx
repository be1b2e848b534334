import type { ReactNode } from 'react'

import type { Agreement } from '@crime-watch/contract/agreements'
import { sayDay } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'

export function RulesText({ agreement }: { agreement: Agreement }): ReactNode {
	const { version, publishedAt, renewMonths, text } = agreement
	const facts = [
		`Version ${version}`,
		`published ${sayDay(publishedAt)}`,
		renewMonths &&
			`accepted again every ${renewMonths === 1 ? 'month' : `${renewMonths} months`}`
	]
	return (
		<Card>
			<Text variant='small' tone='quiet'>
				{facts.filter(Boolean).join(', ')}
			</Text>
			{text.split(/\n\s*\n/).map((paragraph, index) => (
				<Text key={index} selectable>
					{paragraph}
				</Text>
			))}
		</Card>
	)
}

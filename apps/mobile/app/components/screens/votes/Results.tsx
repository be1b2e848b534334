import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'

import type { Vote } from '@crime-watch/contract/votes'

import { BarChart } from '@/components/ui/BarChart'
import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

import { counted } from '@/utils/words'

import { sayOutcome } from './describe-vote'

export function Results({ vote }: { vote: Vote }): ReactNode {
	const { tally, options, status } = vote
	if (!tally)
		return (
			<Notice icon={EyeOff}>
				The results are hidden from everyone until the vote closes.
			</Notice>
		)
	const total = tally.reduce((sum, count) => sum + count, 0)
	const title = status === 'open' ? 'Results so far' : 'Results'
	const outcome = sayOutcome(vote)
	return (
		<Section title={title} hint={`${counted(total, 'vote')} cast`}>
			<Card>
				{!!outcome && <Text variant='strong'>{outcome}</Text>}
				<BarChart
					label={title}
					total={total}
					bars={options.map((label, index) => {
						const value = tally[index] ?? 0
						const share = Math.round((value / (total || 1)) * 100)
						return {
							label,
							value,
							text: `${counted(value, 'vote')} (${share}%)`
						}
					})}
				/>
			</Card>
		</Section>
	)
}

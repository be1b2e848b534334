import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { counted } from '@/utils/words'

import type { BulkActions } from './useBulkActions'

const NAMED = 20

/** What a bulk action left alone, grouped by the reason. */
export function Skipped({
	bulk: { skipped, dismiss }
}: {
	bulk: BulkActions
}): ReactNode {
	const reasons = [...new Set(skipped.map(row => row.reason))]
	return (
		<Sheet
			title={`${counted(skipped.length, 'invitation')} left unchanged`}
			open={skipped.length > 0}
			onClose={dismiss}
		>
			{reasons.map(reason => {
				const emails = skipped
					.filter(row => row.reason === reason)
					.map(row => row.email)
				const more =
					emails.length > NAMED
						? ` and ${counted(emails.length - NAMED, 'other')}`
						: ''
				return (
					<Card key={reason}>
						<Detail
							label={reason}
							value={emails.slice(0, NAMED).join(', ') + more}
						/>
					</Card>
				)
			})}
		</Sheet>
	)
}

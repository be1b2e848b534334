import { CATEGORY_LABELS, type Incident } from '@crime-watch/contract/incidents'

import { Cell } from '@/components/layout/table/Cell'
import type { Column } from '@/components/layout/table/table.types'
import { Text } from '@/components/ui/Text'

import { sayWhen } from '@/utils/words'

import { StatusTag } from '../../incidents/StatusTag'
import { SchemeCell } from '../SchemeCell'

export const COLUMNS: Column<Incident>[] = [
	{ title: 'When', share: 3, cell: ({ occurredAt }) => sayWhen(occurredAt) },
	{
		title: 'Incident',
		share: 6,
		cell: ({ category, venue }) => (
			<Cell strong text={venue} note={CATEGORY_LABELS[category]} />
		)
	},
	{
		title: 'Scheme',
		share: 6,
		cell: ({ schemeId }) => <SchemeCell schemeId={schemeId} />
	},
	{
		title: 'Status',
		share: 3,
		cell: ({ status, policeReference }) => (
			<>
				<StatusTag status={status} />
				{!!policeReference && (
					<Text variant='caption' tone='quiet' numberOfLines={1}>
						{policeReference}
					</Text>
				)}
			</>
		)
	}
]

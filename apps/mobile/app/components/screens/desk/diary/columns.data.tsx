import { format } from 'date-fns/format'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'

import { inLondon } from '@crime-watch/contract/london'
import type { DiaryEntry } from '@crime-watch/contract/meetings'

import { Cell } from '@/components/layout/table/Cell'
import type { Column } from '@/components/layout/table/table.types'
import { Tag } from '@/components/ui/Tag'

import { RSVPS } from '../../meetings/rsvps.data'
import { SchemeCell } from '../SchemeCell'

const time = (moment: string): string => format(inLondon(moment), 'HH:mm')

export const COLUMNS: Column<DiaryEntry>[] = [
	{
		title: 'Time',
		share: 2,
		cell: ({ startAt, endAt }) => (
			<Cell text={time(startAt)} note={`to ${time(endAt)}`} />
		)
	},
	{
		title: 'Meeting',
		share: 6,
		cell: ({ title, place }) => <Cell strong text={title} note={place} />
	},
	{
		title: 'Scheme',
		share: 6,
		cell: ({ schemeId }) => <SchemeCell schemeId={schemeId} />
	},
	{
		title: 'You',
		share: 3,
		cell: ({ myRsvp, clashCount }) => (
			<>
				{myRsvp ? <Tag {...RSVPS[myRsvp]} /> : <Tag label='No reply' />}
				{clashCount > 0 && (
					<Tag label='Clash' tone='warning' icon={TriangleAlert} />
				)}
			</>
		)
	}
]

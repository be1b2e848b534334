import CalendarDays from 'lucide-react-native/icons/calendar-days'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'

export function Meetings(): ReactNode {
	return (
		<Page title='Meetings'>
			<EmptyState
				icon={CalendarDays}
				title='No meetings yet'
				hint='Upcoming and past meetings appear here.'
			/>
		</Page>
	)
}

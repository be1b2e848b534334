import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Spinner } from '@/components/ui/Spinner'

import { useInviter } from '@/hooks/useInviter'

import { ListReview } from './ListReview'
import { ListSource } from './ListSource'
import type { Reading } from './draft'

const TITLE = 'Invite a list'

export function InviteMany(): ReactNode {
	const { whyNot, isLoading } = useInviter()
	const [text, setText] = useState('')
	const [reading, setReading] = useState<Reading | null>(null)

	if (whyNot)
		return (
			<Page title={TITLE}>
				{isLoading ? (
					<Spinner />
				) : (
					<EmptyState
						icon={Users}
						title='You cannot invite people here'
						hint={whyNot}
					/>
				)}
			</Page>
		)
	return reading ? (
		<ListReview
			key={JSON.stringify(reading.query)}
			reading={reading}
			onRead={setReading}
		/>
	) : (
		<ListSource
			title={TITLE}
			text={text}
			onText={setText}
			onRead={setReading}
		/>
	)
}

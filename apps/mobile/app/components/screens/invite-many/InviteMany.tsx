import { type ReactNode, useState } from 'react'

import { CannotInvite } from '@/components/screens/invite/CannotInvite'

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
			<CannotInvite title={TITLE} whyNot={whyNot} isLoading={isLoading} />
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

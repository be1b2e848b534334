import Users from 'lucide-react-native/icons/users'
import { type ReactNode, useState } from 'react'

import type { ListPreview } from '@crime-watch/contract/contact-lists'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Spinner } from '@/components/ui/Spinner'

import { useInviter } from '@/hooks/useInviter'

import { ListReview } from './ListReview'
import { ListSource } from './ListSource'

const TITLE = 'Invite a list'

export function InviteMany(): ReactNode {
	const { whyNot, isLoading } = useInviter()
	const [text, setText] = useState('')
	const [preview, setPreview] = useState<ListPreview | null>(null)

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
	return preview ? (
		<ListReview preview={preview} onRestart={() => setPreview(null)} />
	) : (
		<ListSource
			title={TITLE}
			text={text}
			onText={setText}
			onRead={setPreview}
		/>
	)
}

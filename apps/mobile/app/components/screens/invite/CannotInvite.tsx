import UserPlus from 'lucide-react-native/icons/user-plus'
import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Spinner } from '@/components/ui/Spinner'

interface Props {
	title: string
	whyNot: string
	isLoading: boolean
}

export function CannotInvite({ title, whyNot, isLoading }: Props): ReactNode {
	return (
		<Page title={title}>
			{isLoading ? (
				<Spinner />
			) : (
				<EmptyState
					icon={UserPlus}
					title='You cannot invite people here'
					hint={whyNot}
				/>
			)}
		</Page>
	)
}

import type { ReactNode } from 'react'

import { Notice } from '../Notice'

interface Props {
	message: string
	onRetry: () => unknown
}

/** Stands under a list that has rows to show but failed to fetch more. */
export function RetryNotice({ message, onRetry }: Props): ReactNode {
	return (
		<Notice tone='danger' action={{ label: 'Try again', onPress: onRetry }}>
			{message}
		</Notice>
	)
}

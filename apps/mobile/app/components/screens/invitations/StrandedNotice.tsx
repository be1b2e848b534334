import type { ReactNode } from 'react'

import { Notice } from '@/components/ui/Notice'

import { counted } from '@/utils/words'

import type { BulkActions } from './useBulkActions'

interface Props {
	count: number
	bulk: BulkActions
}

export function StrandedNotice({ count, bulk }: Props): ReactNode {
	if (count === 0) return null
	const what = counted(count, 'invitation')
	return (
		<Notice
			tone='warning'
			title={`${what} to reissue`}
			action={{
				label: 'Reissue in my name',
				onPress: () =>
					bulk.run(
						'resend',
						{ matching: { state: 'stranded' } },
						what
					)
			}}
		>
			Revoked because the sender can no longer invite. Choose “To reissue”
			below to check who they are for.
		</Notice>
	)
}

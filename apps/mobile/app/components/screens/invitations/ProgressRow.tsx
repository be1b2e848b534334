import ChartColumn from 'lucide-react-native/icons/chart-column'
import type { ReactNode } from 'react'

import type { InviteProgress } from '@crime-watch/contract/invite-follow-up'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { counted } from '@/utils/words'

import { sayJoined } from './say-joined'

interface Props {
	progress: InviteProgress
	onPress: () => void
}

export function ProgressRow({ progress, onPress }: Props): ReactNode {
	const empty = progress.emptyPremisesCount
	return (
		<Card rows>
			<Row
				icon={ChartColumn}
				title={sayJoined(progress)}
				preview={
					empty > 0
						? `${counted(empty, 'premises', 'premises')} with nobody yet`
						: 'See it week by week'
				}
				onPress={onPress}
			/>
		</Card>
	)
}

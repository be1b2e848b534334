import Download from 'lucide-react-native/icons/download'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Share from 'lucide-react-native/icons/share-2'
import { type ReactNode, useState } from 'react'

import { exportActivity } from '@crime-watch/contract/reports'

import { Button } from '@/components/ui/button/Button'
import { ActionCard } from '@/components/ui/overlay/ActionCard'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useSaveFile } from '@/hooks/useSaveFile'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { type Filters, toQuery } from './filters'

export function ExportButton({ filters }: { filters: Filters }): ReactNode {
	const { schemeId, scheme } = useScheme()
	const whyNot = useNeedsConnection()
	const { save, share } = useSaveFile()
	const [download, { busy }] = useWrite(exportActivity)
	const [choosing, setChoosing] = useState(false)
	const file = {
		name: `${scheme.slug}-activity.csv`,
		mime: exportActivity.reply,
		content: () =>
			download({ params: { schemeId }, query: toQuery(filters) })
	}
	return (
		<>
			<Button
				label='Export as CSV'
				icon={FileSpreadsheet}
				busy={busy}
				whyNot={whyNot}
				onPress={() => setChoosing(true)}
			/>
			{choosing && (
				<ActionCard
					title='Export this activity'
					onClose={() => setChoosing(false)}
					actions={[
						{
							label: 'Share',
							icon: Share,
							onPress: () => share(file)
						},
						{
							label: 'Save to downloads',
							icon: Download,
							onPress: () => save(file)
						}
					]}
				/>
			)}
		</>
	)
}

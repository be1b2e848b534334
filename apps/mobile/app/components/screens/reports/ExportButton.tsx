import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import type { ReactNode } from 'react'

import { exportActivity } from '@crime-watch/contract/reports'

import { FileButton } from '@/components/ui/button/FileButton'

import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { type Filters, toQuery } from './filters'

export function ExportButton({ filters }: { filters: Filters }): ReactNode {
	const { schemeId, scheme } = useScheme()
	const [download, { busy }] = useWrite(exportActivity)
	return (
		<FileButton
			label='Export as CSV'
			icon={FileSpreadsheet}
			busy={busy}
			title='Export this activity'
			file={{
				name: `${scheme.slug}-activity.csv`,
				mime: exportActivity.reply,
				content: () =>
					download({ params: { schemeId }, query: toQuery(filters) })
			}}
		/>
	)
}

import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import {
	type AreaChoice,
	exportAreaReport,
	printAreaReport
} from '@crime-watch/contract/area-report'

import { FileButton } from '@/components/ui/button/FileButton'

import { useWrite } from '@/hooks/useWrite'

interface Props {
	choice: AreaChoice
	lastDay: string
}

export function AreaExports({ choice: query, lastDay }: Props): ReactNode {
	const [getCsv, csv] = useWrite(exportAreaReport)
	const [getPdf, pdf] = useWrite(printAreaReport)
	const name = `${query.ours ? 'our-premises' : 'area-report'}-${lastDay}`
	return (
		<View className='flex-row flex-wrap gap-2 lg:justify-end'>
			<View className='max-w-full grow lg:grow-0'>
				<FileButton
					label='CSV'
					variant='outline'
					icon={FileSpreadsheet}
					busy={csv.busy}
					title='Every figure, as a spreadsheet'
					file={{
						name: `${name}.csv`,
						mime: exportAreaReport.reply,
						content: () => getCsv({ query })
					}}
				/>
			</View>
			<View className='max-w-full grow lg:grow-0'>
				<FileButton
					label='One-page PDF'
					icon={FileText}
					busy={pdf.busy}
					title='One page, with no personal data'
					file={{
						name: `${name}.pdf`,
						mime: printAreaReport.reply,
						content: () => getPdf({ query })
					}}
				/>
			</View>
		</View>
	)
}

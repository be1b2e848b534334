import ChartColumn from 'lucide-react-native/icons/chart-column'
import { type ReactNode, useState } from 'react'

import {
	type AreaChoice,
	getAreaReport
} from '@crime-watch/contract/area-report'

import { Page } from '@/components/layout/Page'
import { EmptyState } from '@/components/ui/EmptyState'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'

import { AreaChoices } from './AreaChoices'
import { AreaExports } from './AreaExports'
import { AreaFigures } from './AreaFigures'

const NO_SCHEMES = {
	title: 'No schemes to report on',
	hint: 'Join a scheme, or choose others.'
}
const NO_PREMISES = {
	title: 'None of your premises is in these schemes',
	hint: 'Claim a premises for your business from its page in the scheme. It counts here once a Coordinator confirms it.'
}

export function AreaReport(): ReactNode {
	const [choice, setChoice] = useState<AreaChoice>({})
	const read = useRead(getAreaReport, { query: choice })
	const { data } = read
	return (
		<Page
			title='Area report'
			wide
			footer={
				!!data?.schemes.length && (
					<AreaExports choice={choice} lastDay={data.to} />
				)
			}
		>
			<AreaChoices choice={choice} onChange={setChoice} />
			<Loaded read={read}>
				{report =>
					report.schemes.length > 0 ? (
						<AreaFigures report={report} />
					) : (
						<EmptyState
							icon={ChartColumn}
							{...(choice.ours ? NO_PREMISES : NO_SCHEMES)}
						/>
					)
				}
			</Loaded>
		</Page>
	)
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { SchemeFigures } from '@crime-watch/contract/area-report'
import { sayMonth } from '@crime-watch/contract/london'

import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

const say = (count: number): string => count.toLocaleString('en-GB')
const UNKNOWN = '–'

const FIGURES = Object.entries<(scheme: SchemeFigures) => string>({
	Incidents: ({ incidents }) => say(incidents),
	'Active bans': ({ activeBans }) => say(activeBans),
	Members: ({ members }) => say(members),
	'Members active': ({ membersActive }) =>
		membersActive === null ? UNKNOWN : say(membersActive),
	'Last active': ({ lastActiveMonth }) =>
		lastActiveMonth ? sayMonth(lastActiveMonth, 'MMM yyyy') : UNKNOWN
})

/** At a desk: what each scheme adds to the totals. */
export function SchemesTable({
	schemes
}: {
	schemes: readonly SchemeFigures[]
}): ReactNode {
	return (
		<Section title='Each scheme'>
			<View
				role='table'
				aria-label='Each scheme’s figures'
				className='rounded-lg bg-card'
			>
				<View role='row' className='flex-row gap-3 px-gutter py-3'>
					<Text
						role='columnheader'
						variant='caption'
						tone='quiet'
						className='flex-[3]'
					>
						Scheme
					</Text>
					{FIGURES.map(([title]) => (
						<Text
							key={title}
							role='columnheader'
							variant='caption'
							tone='quiet'
							className='flex-1 text-right'
						>
							{title}
						</Text>
					))}
				</View>
				{schemes.map(scheme => (
					<View
						key={scheme.schemeId}
						role='row'
						className='flex-row gap-3 border-t border-rule px-gutter py-3'
					>
						<Text
							role='rowheader'
							variant='label'
							className='flex-[3]'
						>
							{scheme.name}
						</Text>
						{FIGURES.map(([title, figureOf]) => (
							<Text
								key={title}
								role='cell'
								variant='small'
								className='flex-1 text-right'
							>
								{figureOf(scheme)}
							</Text>
						))}
					</View>
				))}
			</View>
		</Section>
	)
}

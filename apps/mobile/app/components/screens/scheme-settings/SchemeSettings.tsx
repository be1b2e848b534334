import type { ReactNode } from 'react'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Row } from '@/components/ui/list/Row'

import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { Succession } from '../succession/Succession'
import { Safeguards } from './Safeguards'
import { SchemeSummary } from './SchemeSummary'
import { SETTINGS_GROUPS } from './settings-rows.data'

export function SchemeSettings({
	navigation
}: ScreenProps<'SchemeSettings'>): ReactNode {
	const { schemeId, scheme, may } = useScheme()
	return (
		<Page title='Scheme settings'>
			<SchemeSummary />
			{Object.entries(SETTINGS_GROUPS).map(([group, rows]) => {
				const shown = rows.filter(({ needs }) => !needs || may(needs))
				return (
					shown.length > 0 && (
						<Section key={group} title={group}>
							<Card rows>
								{shown.map(
									({ screen, icon, title, preview }) => (
										<Row
											key={title}
											icon={icon}
											title={title}
											preview={
												typeof preview === 'string'
													? preview
													: preview(scheme)
											}
											onPress={() =>
												navigation.navigate(screen, {
													schemeId
												})
											}
										/>
									)
								)}
							</Card>
						</Section>
					)
				)
			})}
			<Safeguards />
			{may('runScheme') && <Succession />}
		</Page>
	)
}

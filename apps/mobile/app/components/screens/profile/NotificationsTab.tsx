import type { ReactNode } from 'react'

import { getMutedTypes, muteType } from '@crime-watch/contract/account'
import { NOTIFICATION_TYPES } from '@crime-watch/contract/notifications'

import { Card } from '@/components/ui/Card'
import { Loaded } from '@/components/ui/Loaded'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useRead } from '@/hooks/useRead'
import { useWrite } from '@/hooks/useWrite'
import { optionsFrom } from '@/utils/options'

import { PushDelivery } from './PushDelivery'

const TYPES = optionsFrom(NOTIFICATION_TYPES)

export function NotificationsTab(): ReactNode {
	const read = useRead(getMutedTypes)
	const [mute] = useWrite(muteType)
	const offline = useNeedsConnection()
	return (
		<>
			<PushDelivery />
			<Section
				title='Notify me about'
				hint={
					offline ??
					'What you switch off still turns its tile red. To quieten one scheme but still get its urgent posts, mute it in My schemes.'
				}
			>
				<Loaded read={read}>
					{({ mutedTypes }) => (
						<Card rows>
							{TYPES.map(({ value: type, label }) => (
								<SwitchRow
									key={type}
									label={label}
									hint={
										type === 'post'
											? 'Includes urgent alerts.'
											: undefined
									}
									value={!mutedTypes.includes(type)}
									disabled={!!offline}
									onChange={on =>
										mute({ body: { type, muted: !on } })
									}
								/>
							))}
						</Card>
					)}
				</Loaded>
			</Section>
		</>
	)
}

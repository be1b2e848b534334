import type { ReactNode } from 'react'

import { getHealth } from '@crime-watch/contract/server'

import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'

import { useRead } from '@/hooks/useRead'
import { useStoreValue } from '@/hooks/useStoreValue'
import { gateway } from '@/services/push/gateway.service'
import { turnOnNotifications } from '@/services/push/push.service'

import { BY_EMAIL, DELIVERIES, type Delivery } from './push-delivery.data'

const ACTIONS: Partial<
	Record<Delivery, { label: string; onPress: () => unknown }>
> = {
	unasked: { label: 'Turn on notifications', onPress: turnOnNotifications },
	refused: gateway.openSettings && {
		label: 'Open settings',
		onPress: gateway.openSettings
	}
}

/** Says how notifications reach this device, and what to do if they cannot. */
export function PushDelivery(): ReactNode {
	const { permission, way } = useStoreValue(state => state.push)
	const health = useRead(getHealth).data
	if (!permission) return null
	const delivery = permission === 'granted' ? (way ?? 'unknown') : permission
	const { tone, title, text } = DELIVERIES[delivery]
	const emailed = health?.sendsMail && !health.pushRelay
	return (
		<Section title='On this device'>
			<Notice tone={tone} title={title} action={ACTIONS[delivery]}>
				{emailed ? `${text} ${BY_EMAIL}` : text}
			</Notice>
		</Section>
	)
}

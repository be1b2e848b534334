import { PUSH_LIMITS } from '@crime-watch/contract/push'

import type { NoticeTone } from '@/components/ui/Notice'

import type { PushPermission, PushWay } from '@/services/push/push.types'

export const WHY_NOTIFY =
	'Get told of alerts, messages and meetings. A notification names only the scheme, never a person.'

export const BY_EMAIL =
	'A link to each urgent post in your own schemes is also emailed to you, once your address is verified.'

export type Delivery = PushWay | Exclude<PushPermission, 'granted'> | 'unknown'

export const DELIVERIES: Record<
	Delivery,
	{ tone: NoticeTone; title: string; text: string }
> = {
	relay: {
		tone: 'success',
		title: 'At once, even when the app is closed',
		text: 'Your server sends notifications straight to this phone.'
	},
	check: {
		tone: 'info',
		title: 'Delayed while the app is closed',
		text: `The app checks when your phone allows: every ${PUSH_LIMITS.checkMinutes} minutes at best, and not at all if you force it to stop. Meeting reminders are set on the phone, so they do not wait for a check.`
	},
	browser: {
		tone: 'info',
		title: 'Only while this page is open',
		text: 'A tab in the background checks about once a minute. Use the phone app to be told when it is closed.'
	},
	unknown: {
		tone: 'info',
		title: 'Notifications are on',
		text: 'How they arrive will show here once the server can be reached.'
	},
	unasked: {
		tone: 'warning',
		title: 'Notifications are off',
		text: WHY_NOTIFY
	},
	refused: {
		tone: 'warning',
		title: 'Notifications are blocked',
		text: 'Allow them for Crime Watch in your phone’s or browser’s settings.'
	},
	unsupported: {
		tone: 'warning',
		title: 'This browser cannot show notifications',
		text: 'Use the phone app to be told of new things.'
	}
}

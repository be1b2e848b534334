import { listMyMeetings } from '@crime-watch/contract/meetings'
import { listMySchemes } from '@crime-watch/contract/my-schemes'
import { PUSH_LIMITS } from '@crime-watch/contract/push'

import { callApi } from '@/services/api/call-api.service'
import { exclusively } from '@/services/storage/exclusive.service'

import { gateway } from './gateway.service'
import type { LocalNotification, PushWay } from './push.types'
import { isSignedIn } from './raise.service'
import { noteScheduled, occasionKey } from './shown.service'

/** The server has already left out what is muted, switched off or declined. */
async function remindersToCome(userId: string): Promise<LocalNotification[]> {
	const { items } = await callApi(listMyMeetings)
	if (items.length === 0) return []
	const mine = await callApi(listMySchemes)
	return items
		.flatMap(({ id: targetId, schemeId, reminders }) => {
			const place = mine.items.find(one => one.scheme.id === schemeId)
			if (!place) return []
			return reminders.map(({ at, occasion, text }) => {
				const id = occasionKey({ targetId, occasion })
				return {
					identifier: id,
					title: place.scheme.name,
					text,
					urgent: false,
					payload: {
						id,
						userId,
						schemeId,
						type: 'meeting' as const,
						targetId
					},
					at
				}
			})
		})
		.filter(({ at }) => Date.parse(at) > Date.now())
		.sort((one, other) => one.at.localeCompare(other.at))
		.slice(0, PUSH_LIMITS.scheduledReminders)
}

/** Where no relay would bring them on time, the phone raises meeting reminders itself. */
export function scheduleReminders(userId: string, way: PushWay): Promise<void> {
	return exclusively('reminders', async () => {
		const wanted = way === 'check' ? await remindersToCome(userId) : []
		const keys = wanted.map(one => one.identifier)
		const dropped = (await gateway.scheduled())
			.map(one => one.identifier)
			.filter(key => !keys.includes(key))
		for (const key of dropped) await gateway.remove(key)
		for (const reminder of wanted)
			if (isSignedIn(userId)) await gateway.show(reminder)
		await noteScheduled(keys, dropped)
	})
}

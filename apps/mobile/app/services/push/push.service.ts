import { AppState } from 'react-native'

import { PERSONAL_TYPES } from '@crime-watch/contract/notifications'
import type { Topic } from '@crime-watch/contract/route'

import { isOnScreen } from '@/navigation/notification-targets'
import { container } from '@/navigation/open-screen'
import { ApiError } from '@/services/api/api-error'
import { sendOwedSignOuts } from '@/services/session/owed-sign-outs.service'
import { sessionEvents } from '@/services/session/session-events.service'
import { resumeSession } from '@/services/session/session.service'
import { onFrame } from '@/services/socket/frames.service'
import { pushChanged } from '@/store/push/push.slice'
import { store } from '@/store/store'

import { gateway } from './gateway.service'
import { isNews, raise, raiseMissed, removeWhere } from './raise.service'
import { scheduleReminders } from './reminders.service'
import { followTaps } from './taps.service'

/** A meeting, a switch or a scheme's mute may have changed. */
const BEARS_ON_REMINDERS: readonly Topic[] = ['meetings', 'me', 'schemes']

const currentUserId = (): string | undefined =>
	store.getState().session.user?.id

/** Whatever the server could not be asked now is asked at the next contact. */
function ignoreRefusal(error: unknown): void {
	if (!(error instanceof ApiError)) throw error
}

async function refreshReminders(): Promise<void> {
	const userId = currentUserId()
	const { way } = store.getState().push
	if (userId && way) await scheduleReminders(userId, way).catch(ignoreRefusal)
}

/** Reads the permission and, where it is given, sets up delivery. */
async function register(): Promise<void> {
	const permission = await gateway.permission()
	store.dispatch(pushChanged({ permission }))
	const userId = currentUserId()
	if (!userId || permission !== 'granted') return
	const way = await gateway.register(userId).catch(ignoreRefusal)
	if (!way) return
	store.dispatch(pushChanged({ way }))
	await refreshReminders()
}

export async function turnOnNotifications(): Promise<void> {
	await gateway.askPermission()
	await register()
}

/** The work of one background check. Nothing may have been started or drawn. */
export async function checkInBackground(): Promise<void> {
	await resumeSession()
	await sendOwedSignOuts()
	await register()
	const userId = currentUserId()
	if (!userId) return removeWhere(() => true, await gateway.scheduled())
	if (store.getState().push.permission === 'granted')
		await raiseMissed(userId).catch(ignoreRefusal)
}

/** Runs notifications and their taps until the returned function is called. */
export function runPush(): () => void {
	const appState = AppState.addEventListener('change', state => {
		// The permission may have been changed in the device's settings.
		if (state === 'active') void register()
	})
	const stops = [
		() => appState.remove(),
		followTaps(),
		gateway.onReceive(isNews),
		onFrame('notification.new', ({ notification }) => {
			const userId = currentUserId()
			return userId && raise(notification, userId)
		}),
		onFrame(
			'changed',
			({ topics }) =>
				topics.some(topic => BEARS_ON_REMINDERS.includes(topic)) &&
				refreshReminders()
		),
		container.addListener('state', async () =>
			removeWhere(isOnScreen, await gateway.showing())
		),
		sessionEvents.reconnected.listen(register),
		sessionEvents.signedIn.listen(async ({ id }) => {
			await removeWhere(({ userId }) => userId !== id)
			void register()
		}),
		sessionEvents.signedOut.listen(ending => {
			void gateway.unregister()
			// After a lapse, what is showing still leads to sign-in and then its item.
			return ending === 'lapsed'
				? gateway
						.scheduled()
						.then(held => removeWhere(() => true, held))
				: removeWhere(() => true)
		}),
		sessionEvents.schemeWiped.listen(lost =>
			removeWhere(
				({ schemeId, type }) =>
					schemeId === lost && !PERSONAL_TYPES.includes(type)
			)
		)
	]
	void register()
	return () => stops.forEach(stop => stop())
}

import { BackgroundTaskResult } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { BACKGROUND_CHECK } from './gateway.service'
import { checkInBackground } from './push.service'

/** Must be called as the bundle loads: the system may start the app for the task alone. */
export function defineBackgroundCheck(): void {
	defineTask(BACKGROUND_CHECK, async () => {
		await checkInBackground()
		return BackgroundTaskResult.Success
	})
}

import { createNavigationContainerRef } from '@react-navigation/native'

import type { StackParams, Target } from './navigation.types'

export const container = createNavigationContainerRef<StackParams>()

let waiting: Target | null = null
let waitingFor: string | undefined

/** Keeps a screen to be opened after sign-in or Unlock, for one person or for anyone. */
export function openLater(target: Target | null, userId?: string): void {
	waiting = target
	waitingFor = userId
}

/**
 * Opens a screen from outside the navigator, as a notification tap does. It
 * unlocks nothing: if the screen is out of reach, it opens once the app is open.
 */
export function openScreen(target: Target): void {
	const reachable =
		container.isReady() &&
		container.getRootState()?.routeNames.includes(target.name)
	if (!reachable) return openLater(target)
	const type = isShowing(target) ? 'NAVIGATE' : 'PUSH'
	container.dispatch({
		type: target.name === 'Home' ? 'POP_TO' : type,
		payload: target
	})
}

export function isShowing(target: Target): boolean {
	const current = container.isReady() && container.getCurrentRoute()
	return !!current && identityOf(current) === identityOf(target)
}

export function openWaitingScreen(userId: string | undefined): void {
	const target = waiting
	waiting = null
	if (target && (waitingFor ?? userId) === userId) openScreen(target)
}

export function schemeIdOf(
	route: { params?: object } | undefined
): string | undefined {
	const params = route?.params
	return params && 'schemeId' in params ? String(params.schemeId) : undefined
}

/** A screen with the ids in its params. When any changes, the screen starts afresh. */
export function identityOf({
	name,
	params
}: {
	name: string
	params?: object
}): string {
	const ids = Object.entries(params ?? {}).filter(([key]) =>
		key.endsWith('Id')
	)
	return JSON.stringify([name, ids.sort()])
}

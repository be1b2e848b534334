import type { Notification } from '@crime-watch/contract/notifications'

import { exclusively } from '@/services/storage/exclusive.service'
import { vault } from '@/services/storage/vault.service'

const SHOWN = 'shown-notifications'
const KEPT = 400

/** Names a notification in a way that the phone can tell before the server has raised it. */
export function occasionKey({
	targetId,
	occasion
}: Pick<Notification, 'targetId' | 'occasion'>): string {
	return `${targetId} ${occasion}`
}

function edit<Result>(work: (keys: Set<string>) => Result): Promise<Result> {
	return exclusively(SHOWN, async () => {
		const stored = (await vault.getItem(SHOWN)) ?? '[]'
		const keys = new Set(JSON.parse(stored) as string[])
		const result = work(keys)
		const edited = JSON.stringify([...keys].slice(-KEPT))
		if (edited !== stored) await vault.setItem(SHOWN, edited)
		return result
	})
}

/** True for the first caller only, whichever way the notification came to each. */
export function claim(id: string, alias = id): Promise<boolean> {
	return edit(keys => {
		const first = !keys.has(id) && !keys.has(alias)
		keys.add(id)
		return first
	})
}

/** Records the reminders that the phone will raise itself, and those that it now will not. */
export function noteScheduled(
	added: string[],
	dropped: string[]
): Promise<void> {
	return edit(keys => {
		for (const key of [...added, ...dropped]) keys.delete(key)
		for (const key of added) keys.add(key)
	})
}

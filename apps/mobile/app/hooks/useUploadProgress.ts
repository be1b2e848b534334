import { useSyncExternalStore } from 'react'

import { outboxStore } from '@/store/outbox/outbox.store'

/** The percentage sent of a picked file, while it is going up. */
export function useUploadProgress(fileId: string): number | undefined {
	return useSyncExternalStore(
		outboxStore.subscribe,
		() => outboxStore.getState().uploads[fileId]
	)
}

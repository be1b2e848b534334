import type { Frames, ServerFrame } from '@crime-watch/contract/socket'

import { createSignal } from '@/utils/signal'

export type FrameOf<Type extends keyof Frames> = { type: Type } & Frames[Type]

export const frameArrived = createSignal<ServerFrame>()

/** Hears one type of frame until the returned function is called. */
export function onFrame<Type extends keyof Frames>(
	type: Type,
	handler: (frame: FrameOf<Type>) => unknown
): () => void {
	return frameArrived.listen(frame =>
		frame.type === type ? handler(frame as FrameOf<Type>) : undefined
	)
}

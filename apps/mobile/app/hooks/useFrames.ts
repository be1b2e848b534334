import { useEffect, useEffectEvent } from 'react'

import type { Frames } from '@crime-watch/contract/socket'

import { type FrameOf, onFrame } from '@/services/socket/frames.service'

/** Hears one type of socket frame while the component is mounted. */
export function useFrames<Type extends keyof Frames>(
	type: Type,
	handler: (frame: FrameOf<Type>) => unknown
): void {
	const handle = useEffectEvent(handler)
	useEffect(() => onFrame(type, frame => handle(frame)), [type])
}

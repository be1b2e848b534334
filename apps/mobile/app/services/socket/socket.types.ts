import type { ClientFrame, ServerFrame } from '@crime-watch/contract/socket'

export interface LineListener {
	opened(): void
	frame(frame: ServerFrame): void
	closed(code: number): void
}

/** One connection. After `close`, its listener hears nothing more. */
export interface Line {
	send(frame: ClientFrame): void
	close(): void
}

export type Dial = (listener: LineListener) => Line

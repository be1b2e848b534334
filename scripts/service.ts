/** A running program that the server depends on, which can be taken away and brought back. */
export interface Service {
	/** Abruptly, as in a crash. */
	stop(): Promise<void>
	/** On the same port, with what it had stored. */
	start(): Promise<void>
}

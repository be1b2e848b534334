import type { Log } from '#platform/log'

interface BusListener {
	message(message: unknown): void
	/** A connection was lost, so messages may have been too. */
	missed(): void
}

/** Carries JSON messages to every instance, this one first and at once. */
export interface Bus {
	publish(message: object): void
	subscribe(listener: BusListener): void
}

export interface LocalBus extends Bus {
	announceMissed(): void
}

export function createLocalBus(log: Log): LocalBus {
	const listeners: BusListener[] = []

	// The write has committed, so a listener's fault must not fail its request.
	function tellAll(tell: (listener: BusListener) => void): void {
		for (const listener of listeners) {
			try {
				tell(listener)
			} catch (err) {
				log.error({ err }, 'Event listener failed')
			}
		}
	}

	return {
		publish: message => tellAll(listener => listener.message(message)),
		announceMissed: () => tellAll(listener => listener.missed()),
		subscribe: listener => void listeners.push(listener)
	}
}

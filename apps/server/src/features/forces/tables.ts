import type { Force } from '@crime-watch/contract/forces'

declare module '#platform/database/tables' {
	interface Tables {
		forces: Force & {
			/** Email domains, each written without `pnn.`. */
			domains: string[]
		}
	}
}

declare module '#access/events' {
	interface Events {
		forcesChanged: { forceId: string }
	}
}

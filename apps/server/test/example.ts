import type { Input, Route } from '@crime-watch/contract/route'

import type { Cast } from './cast.ts'
import type { SignIn, TestServer } from './server.ts'

export type Arranged<R extends Route> = Input<R> & {
	/** Who calls. The Coordinator unless given, or nobody on a public route. */
	as?: SignIn | null
}

export interface Example {
	route: Route
	arrange(
		t: TestServer,
		cast: Cast
	): Promise<Arranged<Route>> | Arranged<Route>
}

/**
 * A request that succeeds in a fresh scheme. Each feature lists one for every
 * route in its examples.ts, and the guard tests do the rest.
 */
export function example<R extends Route>(
	route: R,
	arrange: (
		t: TestServer,
		cast: Cast
	) => Promise<Arranged<R>> | Arranged<R> = (_, { params }) =>
		({ params }) as Arranged<R>
): Example {
	return { route, arrange } as Example
}

import type { Route } from '@crime-watch/contract/route'

import { castOf } from './cast.ts'
import type { Example } from './example.ts'
import type { TestServer } from './server.ts'

const examples = Object.values(
	import.meta.glob<Example[]>('../src/{features,views}/*/examples.ts', {
		eager: true,
		import: 'examples'
	})
).flat()

export const nameOf = (route: Route) => `${route.method} ${route.path}`

export const routesOf = (t: TestServer) =>
	t.server.features
		.flatMap(feature => feature.endpoints ?? [])
		.map(endpoint => endpoint.route)

/** A request to this route that would succeed, in a scheme of its own. */
export async function workingRequest(t: TestServer, route: Route) {
	const example = examples.find(candidate => candidate.route === route)
	if (!example)
		throw new Error(
			'Add an example of this route to its feature’s examples.ts'
		)
	const cast = await castOf(t)
	const {
		as = route.access === 'public' ? null : cast.coordinator,
		...input
	} = await example.arrange(t, cast)
	return { as, input }
}

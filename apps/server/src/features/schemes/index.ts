import type { Feature } from '#access/feature'

import { appointCoordinator, warnIfAbandoned } from './appoint.ts'
import { closure, eraseClosedSchemes } from './closure.ts'
import { createSchemeEndpoint } from './create.ts'
import { editSchemeEndpoint } from './settings.ts'
import { succession } from './succession.ts'

export { schemeBySlug, warnNeedsCoordinator } from './appoint.ts'
export { toScheme } from './present.ts'
export { loadScheme, openSchemeAt, updateScheme } from './update.ts'

export const feature: Feature = {
	endpoints: [
		createSchemeEndpoint,
		editSchemeEndpoint,
		...succession,
		...closure
	],
	reactions: [warnIfAbandoned],
	commands: [appointCoordinator],
	daily: [eraseClosedSchemes]
}

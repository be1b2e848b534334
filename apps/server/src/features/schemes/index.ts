import type { Feature } from '#access/feature'

import { createSchemeEndpoint } from './create.ts'

export { toScheme } from './present.ts'

export const feature: Feature = { endpoints: [createSchemeEndpoint] }

import type { Feature } from '#access/feature'

import { incidents } from './incidents.ts'

export { incidentsMatching } from './filter.ts'

export const feature: Feature = { endpoints: incidents }

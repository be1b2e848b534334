import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'

export { loadPreset } from './queries.ts'

export const feature: Feature = { endpoints }

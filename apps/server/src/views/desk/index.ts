import type { Feature } from '#access/feature'

import { diary } from './diary.ts'
import { incidents } from './incidents.ts'
import { needs } from './needs.ts'

export { incidentsMatching } from './filter.ts'

export const feature: Feature = { endpoints: [needs, ...incidents, diary] }

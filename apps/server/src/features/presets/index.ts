import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'

export { loadPreset, loadRoleDefaults } from './queries.ts'

export const feature: Feature = { endpoints }

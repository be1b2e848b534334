import type { Feature } from '#access/feature'

export { mayVouch } from './vouching.ts'

export const feature: Feature = {}

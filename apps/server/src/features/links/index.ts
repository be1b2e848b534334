import type { Feature } from '#access/feature'

export { FLOWS, sharesFlowTo, waitingLinks } from './queries.ts'

export const feature: Feature = {}

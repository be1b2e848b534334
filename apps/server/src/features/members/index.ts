import type { Feature } from '#access/feature'

import { listMembersEndpoint } from './directory.ts'

export const feature: Feature = { endpoints: [listMembersEndpoint] }

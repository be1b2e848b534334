import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { unreadPosts } from './queries.ts'

export const feature: Feature = {
	endpoints,
	counts: [{ tile: 'noticeboard', waiting: unreadPosts }]
}

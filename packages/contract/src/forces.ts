import { z } from 'zod'

import { id } from './fields.ts'
import { route } from './route.ts'

const force = z.object({
	id,
	name: z.string(),
	/** The Office for National Statistics' code for its area, where it has one. */
	onsCode: z.string().nullable()
})
export type Force = z.infer<typeof force>

export const listForces = route({
	method: 'GET',
	path: '/forces',
	summary: 'The UK’s police forces, by name',
	access: 'user',
	topics: [],
	reply: z.object({ items: z.array(force), next: z.null() })
})

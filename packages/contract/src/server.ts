import { z } from 'zod'

import { route } from './route.ts'

export const getHealth = route({
	method: 'GET',
	path: '/health',
	summary: 'Whether the server is ready, and how it is set up',
	access: 'public',
	topics: [],
	reply: z.object({
		/** A private server prints each email's code in its terminal. */
		private: z.boolean(),
		sendsMail: z.boolean(),
		pushRelay: z.boolean()
	})
})

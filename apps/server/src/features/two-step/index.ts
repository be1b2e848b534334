import { on } from '#access/events'
import type { Feature } from '#access/feature'

import { endpoints } from './endpoints.ts'
import { askForSecondStep } from './prove.ts'
import { resetTwoStep } from './reset.ts'
import { loadTwoStep, removeTwoStep } from './state.ts'

export const feature: Feature = {
	endpoints,
	reactions: [
		askForSecondStep,
		// Whoever set it up may not have been the owner of the address.
		on('accountReclaimed', (change, { userId }) =>
			removeTwoStep(change, userId)
		),
		on('userErased', (change, { userId }) => removeTwoStep(change, userId))
	],
	commands: [resetTwoStep],
	exportUser: async (db, userId) => ({
		twoStep: await loadTwoStep(db, userId)
	})
}

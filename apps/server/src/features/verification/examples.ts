import {
	getVerification,
	vouchForScheme
} from '@crime-watch/contract/verification'

import { enrol } from '#test/cast'
import { example } from '#test/example'
import { newOfficer } from '#test/officers'

export const examples = [
	example(getVerification),
	example(vouchForScheme, async (t, { params, schemeId }) => {
		// A private server verifies every new scheme.
		await t.db
			.updateTable('schemes')
			.set({ verifiedAt: null })
			.where('id', '=', schemeId)
			.execute()
		return {
			params,
			as: await enrol(t, schemeId, await newOfficer(t), 'authority')
		}
	})
]

import {
	countActivity,
	exportActivity,
	listActivity
} from '@crime-watch/contract/reports'

import { example } from '#test/example'

export const examples = [
	example(listActivity),
	example(countActivity),
	example(exportActivity)
]

import {
	exportAreaReport,
	getAreaReport,
	printAreaReport
} from '@crime-watch/contract/area-report'

import { example } from '#test/example'

export const examples = [
	example(getAreaReport),
	example(exportAreaReport),
	example(printAreaReport)
]

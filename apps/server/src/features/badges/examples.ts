import { getMyBadge, setOfficerDetails } from '@crime-watch/contract/badges'

import { provenPerson } from '#test/badges'
import { example } from '#test/example'

export const examples = [
	example(getMyBadge),
	example(setOfficerDetails, async t => ({
		as: await provenPerson(t, 'wexshire.police.uk'),
		body: { rank: 'PC', collarNumber: '4417', team: 'Licensing' }
	}))
]

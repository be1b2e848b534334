import { shift } from '@crime-watch/contract/london'
import type { Badge } from '@crime-watch/contract/people'

import { newPerson } from './cast.ts'
import type { TestServer } from './server.ts'

let made = 0

/** Someone at an invented force or council, whose badge lasts 180 days. */
export async function newOfficer(
	t: TestServer,
	kind: Badge['kind'] = 'police'
) {
	const domain = {
		police: 'wexshire.police.uk',
		council: 'wexshire.gov.uk',
		business: 'example.com'
	}[kind]
	const person = await newPerson(t, {
		displayName: 'Priya Nandra',
		email: `officer${++made}@${domain}`
	})
	await t.db
		.updateTable('users')
		.set({
			badgeKind: kind,
			badgeLabel: domain,
			badgeExpiresAt: shift(t.clock.now().toISOString(), { days: 180 })
		})
		.where('id', '=', person.id)
		.execute()
	return person
}

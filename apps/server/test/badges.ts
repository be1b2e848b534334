import { sendVerification, verifyEmail } from '@crime-watch/contract/auth'

import { type TestPerson, emailedCode, newPerson } from './cast.ts'
import type { TestServer } from './server.ts'

let made = 0

/** Asks for six digits and enters them, as a badge needs. */
export async function proveAddress(t: TestServer, person: TestPerson) {
	await t.call(person, sendVerification)
	const code = await emailedCode(t, person.email)
	return (await t.call(person, verifyEmail, { body: { code } })).user
}

/** Someone who has just proved a mailbox at this domain. */
export async function provenPerson(
	t: TestServer,
	domain: string,
	displayName?: string
) {
	const person = await newPerson(t, {
		email: `proven${++made}@${domain}`,
		displayName
	})
	await proveAddress(t, person)
	return person
}

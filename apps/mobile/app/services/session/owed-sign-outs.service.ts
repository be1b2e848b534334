import { signOut } from '@crime-watch/contract/auth'

import { asApiError } from '@/services/api/api-error'
import { exchange } from '@/services/api/http.service'
import { exclusively } from '@/services/storage/exclusive.service'
import {
	readSecret,
	writeSecret
} from '@/services/storage/secure-store.service'

const OWED = 'owed-sign-outs'

async function owed(): Promise<string[]> {
	return (await readSecret<string[]>(OWED)) ?? []
}

function change(edit: (tokens: string[]) => string[]): Promise<void> {
	return exclusively(OWED, async () => writeSecret(OWED, edit(await owed())))
}

/** Keeps a refresh token only so that its sign-in can be ended on the server. */
export function oweSignOut(refreshToken: string): Promise<void> {
	return change(tokens => [...tokens, refreshToken])
}

/** Tells the server of each sign-out, keeping those that it did not hear. */
export async function sendOwedSignOuts(): Promise<void> {
	for (const refreshToken of await owed()) {
		try {
			await exchange({
				method: signOut.method,
				url: signOut.path,
				body: { refreshToken }
			})
		} catch (error) {
			if (asApiError(error).status !== 401) continue
		}
		await change(tokens => tokens.filter(token => token !== refreshToken))
	}
}

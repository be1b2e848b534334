import type { SignedIn } from '@crime-watch/contract/auth'
import type { User } from '@crime-watch/contract/people'

import { enrolledSensor } from '@/services/device/biometrics.service'
import { exclusively } from '@/services/storage/exclusive.service'
import {
	deleteSecret,
	readSecret,
	writeSecret
} from '@/services/storage/secure-store.service'
import {
	closeVault,
	destroyVault,
	openVault,
	vault
} from '@/services/storage/vault.service'
import { api } from '@/store/api/api'
import { restoreStore } from '@/store/persistence'
import { expireReplies } from '@/store/saved/forget.actions'
import {
	type Ending,
	type SetupStep,
	locked,
	quickLoginRead,
	sessionBegan,
	sessionEnded,
	sessionResumed,
	unlocked,
	userChanged
} from '@/store/session/session.slice'
import { SAVED_ITEM, store } from '@/store/store'

import { keepDeviceProof } from './device-proof.service'
import { eraseLocalAuth, readQuickLogin } from './local-auth.service'
import { oweSignOut, sendOwedSignOuts } from './owed-sign-outs.service'
import { sessionEvents } from './session-events.service'
import {
	dropTokens,
	keepTokens,
	loadTokens,
	signInLost
} from './tokens.service'

const SESSION = 'session'
const ACCOUNT = 'account'

export async function rereadQuickLogin(): Promise<void> {
	const [kept, sensor] = await Promise.all([
		readQuickLogin(),
		enrolledSensor()
	])
	store.dispatch(quickLoginRead({ ...kept, sensor }))
}

async function eraseAccount(): Promise<void> {
	await eraseLocalAuth()
	await deleteSecret(ACCOUNT)
	await vault.removeItem(SAVED_ITEM)
}

/** The stored sign-in's user, with their vault open. */
async function storedUser(): Promise<User | null> {
	const [userId, user] = await Promise.all([
		loadTokens(),
		readSecret<User>(ACCOUNT)
	])
	const { triesLeft } = await readQuickLogin()
	if (user?.id === userId && triesLeft > 0) {
		await openVault(user.id)
		await rereadQuickLogin()
		return user
	}
	// Finishes a sign-out or PIN lockout that closing the app cut short.
	if (userId || user) {
		await dropTokens(oweSignOut)
		await eraseAccount()
	}
	return null
}

let resuming: Promise<void> | undefined

/** Takes up the stored sign-in, locked. Background tasks call this first. */
export function resumeSession(): Promise<void> {
	resuming ??= (async () => {
		// A keystore that cannot be read leaves the person able to sign in afresh.
		const user = await exclusively(SESSION, storedUser).catch(() => null)
		await restoreStore()
		store.dispatch(expireReplies())
		store.dispatch(user ? sessionResumed(user) : sessionEnded(null))
		if (user) await sessionEvents.signedIn.send(user)
	})()
	return resuming
}

/** Starts a sign-in from the reply to signing in, signing up or joining. */
export async function beginSession(
	reply: SignedIn,
	steps: SetupStep[] = ['quickLogin']
): Promise<void> {
	const { user } = reply
	await exclusively(SESSION, async () => {
		await dropTokens(oweSignOut)
		await eraseLocalAuth()
		await openVault(user.id)
		await writeSecret(ACCOUNT, user)
		await keepDeviceProof(user.email, reply.deviceProof)
		await keepTokens(reply)
		await rereadQuickLogin()
	})
	store.dispatch(sessionBegan({ user, steps }))
	await sessionEvents.signedIn.send(user)
}

async function leave(ending: Ending): Promise<void> {
	store.dispatch(sessionEnded(ending))
	store.dispatch(api.util.resetApiState())
	await sessionEvents.signedOut.send(ending)
}

/** Only a chosen sign-out destroys the vault, and with it anything unsent. */
export async function endSession(ending: Ending): Promise<void> {
	await exclusively(SESSION, async () => {
		await dropTokens(oweSignOut)
		await (ending === 'chosen' ? destroyVault() : closeVault())
		await eraseAccount()
		await leave(ending)
	})
	void sendOwedSignOuts()
}

signInLost.listen(async how => {
	if (how === 'refused') return endSession('lapsed')
	await closeVault()
	await leave('lapsed')
})

/** Works offline too: the server is told when it can next be reached. */
export function signOut(): Promise<void> {
	return endSession('chosen')
}

export function lock(): void {
	store.dispatch(locked())
}

/** After Unlock's check or a real tap on a notification. Never for a URL. */
export function unlock(): void {
	store.dispatch(unlocked())
}

export function rememberUser(user: User): Promise<void> {
	store.dispatch(userChanged(user))
	return exclusively(SESSION, async () => {
		if ((await readSecret<User>(ACCOUNT))?.id === user.id)
			await writeSecret(ACCOUNT, user)
	})
}

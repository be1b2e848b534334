import type { User } from '@crime-watch/contract/people'

import { lock, signOut } from '@/services/session/session.service'
import {
	type Ending,
	type QuickLogin,
	type SessionStatus,
	type SetupStep,
	stepFinished
} from '@/store/session/session.slice'
import { store } from '@/store/store'

import { useStoreValue } from './useStoreValue'

export interface Session {
	status: SessionStatus
	/** The screen to show while the status is `setup`. */
	step: SetupStep | null
	user: User | null
	/** Why the last sign-in ended. */
	ending: Ending | null
	quickLogin: QuickLogin
	finishStep: (step: SetupStep) => void
	lock: () => void
	signOut: () => Promise<void>
}

function finishStep(step: SetupStep): void {
	store.dispatch(stepFinished(step))
}

export function useSession(): Session {
	const { steps, ...session } = useStoreValue(state => state.session)
	return { ...session, step: steps[0] ?? null, finishStep, lock, signOut }
}

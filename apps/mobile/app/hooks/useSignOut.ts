import { countUnsent } from '@/services/outbox/outbox.service'
import { signOut } from '@/services/session/session.service'
import { counted } from '@/utils/words'

import { useConfirm } from './useConfirm'

const WIPED = 'Your PIN and everything saved on this device will be wiped.'

/** Signs out, after saying what that wipes. */
export function useSignOut(): () => Promise<void> {
	const confirm = useConfirm()
	return async () => {
		const unsent = countUnsent()
		const agreed = await confirm({
			title: 'Sign out?',
			message:
				unsent > 0
					? `${counted(unsent, 'unsent item')} will be lost. ${WIPED}`
					: WIPED,
			action: 'Sign out',
			destructive: true
		})
		if (agreed) await signOut()
	}
}

import { signOut } from '@/services/session/session.service'

import { useConfirm } from './useConfirm'

/** Signs out, after saying what that wipes. */
export function useSignOut(): () => Promise<void> {
	const confirm = useConfirm()
	return async () => {
		const agreed = await confirm({
			title: 'Sign out?',
			message:
				'Your PIN and everything saved on this device will be wiped.',
			action: 'Sign out',
			destructive: true
		})
		if (agreed) await signOut()
	}
}

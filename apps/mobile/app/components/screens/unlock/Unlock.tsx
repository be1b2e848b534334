import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button/Button'

import { useSignOut } from '@/hooks/useSignOut'
import { unlock } from '@/services/session/session.service'

import { IdentityCheck } from './IdentityCheck'

export function Unlock(): ReactNode {
	const signOut = useSignOut()
	return (
		<IdentityCheck title='Welcome back' action='Unlock' onPassed={unlock}>
			<Button
				variant='quiet'
				label='Not you? Sign out'
				className='-mt-3'
				onPress={signOut}
			/>
		</IdentityCheck>
	)
}

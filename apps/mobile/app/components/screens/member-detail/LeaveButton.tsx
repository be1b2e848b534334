import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'

import { removeMember } from '@crime-watch/contract/members'

import { Button } from '@/components/ui/button/Button'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

import { useNeedsConnection } from '../../../hooks/useNeedsConnection'

export function LeaveButton(): ReactNode {
	const { schemeId, scheme, membership } = useScheme()
	const confirm = useConfirm()
	const whyNotOffline = useNeedsConnection()

	async function leave(): Promise<void> {
		const agreed = await confirm({
			title: `Leave ${scheme.name}?`,
			message:
				'You will lose access at once, and need an invitation to come back.',
			action: 'Leave',
			destructive: true
		})
		if (agreed)
			await callApi(removeMember, {
				params: { schemeId, membershipId: membership.id }
			})
	}

	return (
		<Button
			label='Leave this scheme'
			variant='outline'
			icon={LogOut}
			whyNot={whyNotOffline}
			onPress={leave}
		/>
	)
}

import LogOut from 'lucide-react-native/icons/log-out'

import { removeMember } from '@crime-watch/contract/members'

import type { Action } from '@/components/ui/overlay/ActionCard'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

export function useLeave(): Action {
	const { schemeId, scheme, membership } = useScheme()
	const confirm = useConfirm()
	return {
		label: 'Leave this scheme',
		icon: LogOut,
		whyNot: useNeedsConnection(),
		async onPress() {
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
	}
}

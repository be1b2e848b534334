import KeyRound from 'lucide-react-native/icons/key-round'
import Unlink from 'lucide-react-native/icons/unlink'
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus'

import {
	attachStaff,
	detachStaff,
	whyNotAppoint
} from '@crime-watch/contract/premises'

import type { Actions } from '@/components/ui/overlay/ActionCard'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

export interface Posting {
	premisesId: string
	premisesName: string
	membershipId: string
	displayName: string
	manager: boolean
	/** Whether detaching them also ends their access to the scheme. */
	endsAccess?: boolean
	whyNotDetach: string | null
}

/** What can be done about one person at one premises. */
export function useStaffActions(): (posting: Posting) => Actions {
	const { schemeId, holder } = useScheme()
	const [attach] = useWrite(attachStaff)
	const [detach] = useWrite(detachStaff)
	const confirm = useConfirm()

	return ({
		premisesId,
		premisesName,
		membershipId,
		displayName,
		manager,
		endsAccess,
		whyNotDetach
	}) => {
		const params = { schemeId, premisesId, membershipId }

		async function switchManager(): Promise<void> {
			const agreed =
				manager ||
				(await confirm({
					title: `Make ${displayName} manager of ${premisesName}?`,
					message:
						'They will be able to invite its staff as Members, and detach those who leave.',
					action: 'Make manager'
				}))
			if (!agreed) return
			await attach({ params, body: { manager: !manager } })
			toast.success(
				`${displayName} ${manager ? 'no longer' : 'now'} manages ${premisesName}.`
			)
		}

		async function takeOff(): Promise<void> {
			const agreed = await confirm({
				title: `Detach ${displayName} from ${premisesName}?`,
				message: endsAccess
					? 'This is their only premises, so their access to the scheme ends now. They will be told.'
					: 'They stay in the scheme.',
				action: endsAccess ? 'Detach and end access' : 'Detach',
				destructive: endsAccess
			})
			if (!agreed) return
			const { accessEnded } = await detach({ params })
			toast.success(
				accessEnded
					? `${displayName} no longer has access.`
					: `${displayName} has been detached.`
			)
		}

		return [
			{
				label: manager
					? 'Stand down as manager'
					: 'Make premises manager',
				icon: manager ? UserRoundMinus : KeyRound,
				whyNot: whyNotAppoint(holder),
				onPress: switchManager
			},
			{
				label: 'Detach from this premises',
				icon: Unlink,
				destructive: true,
				whyNot: whyNotDetach,
				onPress: takeOff
			}
		]
	}
}

import Ban from 'lucide-react-native/icons/ban'
import Pencil from 'lucide-react-native/icons/pencil'
import Send from 'lucide-react-native/icons/send'

import {
	isUnsettled,
	resendInvite,
	revokeInvite
} from '@crime-watch/contract/invite-follow-up'
import { INVITE_DAYS, type Invite } from '@crime-watch/contract/invites'

import type { Action } from '@/components/ui/overlay/ActionCard'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { callApi } from '@/services/api/call-api.service'

/** What can be done with one invitation: nothing, once it is settled. */
export function useInviteActions(
	onCorrect: (invite: Invite) => void
): (invite: Invite) => Action[] {
	const confirm = useConfirm()

	return invite => {
		if (!isUnsettled(invite)) return []
		const { email, code, whyNotChange: whyNot } = invite
		const params = { schemeId: invite.schemeId, inviteId: invite.id }

		async function resend(): Promise<void> {
			const question = {
				title: `Resend to ${email}?`,
				message: `They get a new code for ${INVITE_DAYS} days. The old code and link stop working.`,
				action: 'Resend'
			}
			if (code && !(await confirm(question))) return
			await callApi(resendInvite, { params, body: {} })
			toast.success(`${email} has a new code.`)
		}

		async function revoke(): Promise<void> {
			const agreed = await confirm({
				title: 'Revoke this invitation?',
				message: `${email} will not be able to join with it.`,
				action: 'Revoke',
				destructive: true
			})
			if (!agreed) return
			await callApi(revokeInvite, { params })
			toast.success('Invitation revoked.')
		}

		return [
			{
				label: 'Resend with a new code',
				icon: Send,
				onPress: resend,
				whyNot
			},
			{
				label: 'Correct the address',
				icon: Pencil,
				onPress: () => onCorrect(invite),
				whyNot
			},
			{
				label: 'Revoke invitation',
				icon: Ban,
				onPress: revoke,
				whyNot,
				destructive: true
			}
		]
	}
}

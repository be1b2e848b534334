import type { ReactNode } from 'react'

import type { Invitation } from '@crime-watch/contract/invite-replies'

import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'

interface Props {
	offer: Invitation
	/** How many invitations go with it, itself included. */
	count: number
	onDecline: () => Promise<void>
}

export function DeclineButton({ offer, count, onDecline }: Props): ReactNode {
	const confirm = useConfirm()
	const several = count > 1 && `${count} invitations`
	async function decline(): Promise<void> {
		const agreed = await confirm({
			title: `Decline ${several || 'this invitation'}?`,
			message: `${offer.inviterName} will see that you declined. To join later, you would need a new one.`,
			action: 'Decline',
			destructive: true
		})
		if (!agreed) return
		await onDecline()
		toast.success(`${several || 'Invitation'} declined.`)
	}
	return (
		<Button
			label={`Decline ${several || 'invitation'}`}
			variant='quiet'
			onPress={decline}
		/>
	)
}

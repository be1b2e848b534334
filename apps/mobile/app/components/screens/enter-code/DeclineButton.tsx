import type { ReactNode } from 'react'

import type { Invitation } from '@crime-watch/contract/invite-replies'

import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'

interface Props {
	offer: Invitation
	onDecline: () => Promise<void>
}

export function DeclineButton({ offer, onDecline }: Props): ReactNode {
	const confirm = useConfirm()
	async function decline(): Promise<void> {
		const agreed = await confirm({
			title: 'Decline this invitation?',
			message: `${offer.inviterName} will see that you declined. To join later, you would need a new one.`,
			action: 'Decline',
			destructive: true
		})
		if (!agreed) return
		await onDecline()
		toast.success('Invitation declined.')
	}
	return (
		<Button label='Decline invitation' variant='quiet' onPress={decline} />
	)
}

import { withdrawJoinRequest } from '@crime-watch/contract/joining'

import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useWrite } from '@/hooks/useWrite'

export function useWithdraw(): (requestId: string) => Promise<void> {
	const confirm = useConfirm()
	const [withdraw] = useWrite(withdrawJoinRequest)
	return async requestId => {
		const agreed = await confirm({
			title: 'Withdraw your request?',
			message:
				'The scheme will no longer see it. You can ask again later.',
			action: 'Withdraw',
			cancel: 'Keep it'
		})
		if (!agreed) return
		await withdraw({ params: { requestId } })
		toast.success('Request withdrawn.')
	}
}

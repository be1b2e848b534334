import { useConfirm } from '@/hooks/useConfirm'
import { useLeaveGuard } from '@/hooks/useLeaveGuard'

/** Asks before an unsent list is left behind. Gives back the question, for other ways out. */
export function useDiscardGuard(unsent: boolean): () => Promise<boolean> {
	const confirm = useConfirm()
	const mayDiscard = async (): Promise<boolean> =>
		!unsent ||
		confirm({
			title: 'Discard this list?',
			message: 'There are people on it who have not been invited.',
			action: 'Discard',
			cancel: 'Keep the list',
			destructive: true
		})
	useLeaveGuard(unsent, mayDiscard)
	return mayDiscard
}

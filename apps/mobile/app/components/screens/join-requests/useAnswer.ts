import {
	type JoinAnswer,
	answerJoinRequests
} from '@crime-watch/contract/joining'

import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

const WORDS = {
	approve: {
		action: 'Approve',
		message:
			'They will join as a Member and can see the gallery. Approve only people whom you know or have checked.',
		outcome: 'approved'
	},
	decline: {
		action: 'Decline',
		message:
			'They cannot ask again for now, but you can still invite them.',
		outcome: 'declined'
	}
}

export type Answer = (
	answer: JoinAnswer,
	ids: string[],
	who: string
) => Promise<void>

export function useAnswer(onDone: () => void): Answer {
	const { schemeId } = useScheme()
	const confirm = useConfirm()
	return async (answer, ids, who) => {
		const { action, message, outcome } = WORDS[answer]
		const sure = await confirm({
			title: `${action} ${who}?`,
			message,
			action,
			destructive: answer === 'decline'
		})
		if (!sure) return
		const { done } = await callApi(answerJoinRequests, {
			params: { schemeId },
			body: { ids, answer }
		})
		toast.success(`${counted(done, 'request')} ${outcome}.`)
		onDone()
	}
}

import {
	type JoinAnswer,
	type JoinRequest,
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

const AUTHORITY_WARNING =
	'Anyone who asked to be an Authority will be one, and so can see the gallery and read the scheme’s reports. A badge proves only a work mailbox, so check that they cover your area.'

export type Answer = (
	answer: JoinAnswer,
	ids: string[],
	who: string
) => Promise<void>

export function useAnswer(requests: JoinRequest[], onDone: () => void): Answer {
	const { schemeId } = useScheme()
	const confirm = useConfirm()
	return async (answer, ids, who) => {
		const { action, message, outcome } = WORDS[answer]
		const makesAuthority =
			answer === 'approve' &&
			requests.some(
				({ id, role }) => role === 'authority' && ids.includes(id)
			)
		const sure = await confirm({
			title: `${action} ${who}?`,
			message: makesAuthority ? AUTHORITY_WARNING : message,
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

import { useState } from 'react'

import {
	type InviteBulkResult,
	type InviteChoice,
	resendInvites,
	revokeInvites
} from '@crime-watch/contract/invite-follow-up'
import { INVITE_DAYS } from '@crime-watch/contract/invites'

import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

const KINDS = {
	resend: {
		route: resendInvites,
		action: 'Resend',
		done: 'resent',
		destructive: false,
		message: `Each person gets a new code in your name, for ${INVITE_DAYS} days. Their old codes and links stop working.`
	},
	revoke: {
		route: revokeInvites,
		action: 'Revoke',
		done: 'revoked',
		destructive: true,
		message: 'Nobody will be able to join with their codes or links.'
	}
} as const

export interface BulkActions {
	/** Asks first. `what` completes "Resend …?". */
	run: (
		kind: keyof typeof KINDS,
		choice: InviteChoice,
		what: string
	) => Promise<void>
	/** Those that the last action left alone, and why. */
	skipped: InviteBulkResult['skipped']
	dismiss: () => void
}

export function useBulkActions(onDone: () => void): BulkActions {
	const { schemeId } = useScheme()
	const confirm = useConfirm()
	const [skipped, setSkipped] = useState<BulkActions['skipped']>([])
	return {
		skipped,
		dismiss: () => setSkipped([]),
		async run(kind, choice, what) {
			const { route, done, ...question } = KINDS[kind]
			if (
				!(await confirm({
					...question,
					title: `${question.action} ${what}?`
				}))
			)
				return
			const result = await callApi(route, {
				params: { schemeId },
				body: choice
			})
			if (result.done > 0)
				toast.success(`${counted(result.done, 'invitation')} ${done}.`)
			setSkipped(result.skipped)
			onDone()
		}
	}
}

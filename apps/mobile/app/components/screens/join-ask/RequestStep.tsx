import type { ReactNode } from 'react'

import {
	ASKING_MESSAGES,
	getMyJoinRequest
} from '@crime-watch/contract/joining'

import { Loaded } from '@/components/ui/Loaded'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'

import { useRead } from '@/hooks/useRead'
import { useStack } from '@/hooks/useStack'

import { RequestForm } from './RequestForm'
import { useWithdraw } from './useWithdraw'

const OUTCOMES = {
	waiting: { tone: 'info', title: 'Request sent' },
	declined: { tone: 'warning', title: 'Not approved' },
	member: { tone: 'success', title: 'You are in' },
	suspended: { tone: 'warning', title: 'Suspended' }
} as const

export function RequestStep({ token }: { token: string }): ReactNode {
	const stack = useStack()
	const withdraw = useWithdraw()
	const read = useRead(getMyJoinRequest, { params: { token } })
	return (
		<Loaded read={read}>
			{({ state, requestId }) =>
				state === 'none' ? (
					<RequestForm token={token} />
				) : (
					<>
						<Notice {...OUTCOMES[state]}>
							{ASKING_MESSAGES[state]}
						</Notice>
						<Button
							label='Go to Home'
							onPress={() => stack.popToTop()}
						/>
						{state === 'waiting' && !!requestId && (
							<Button
								label='Withdraw my request'
								variant='quiet'
								onPress={() => withdraw(requestId)}
							/>
						)}
					</>
				)
			}
		</Loaded>
	)
}

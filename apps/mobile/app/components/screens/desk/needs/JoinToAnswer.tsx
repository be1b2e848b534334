import type { ReactNode } from 'react'

import type { JoinRequest } from '@crime-watch/contract/joining'

import { RequestRow } from '../../join-requests/RequestRow'
import { useAnswer } from '../../join-requests/useAnswer'

interface Props {
	request: JoinRequest
	onDone: () => void
}

export function JoinToAnswer({ request, onDone }: Props): ReactNode {
	const answer = useAnswer([request], onDone)
	return <RequestRow request={request} onAnswer={answer} />
}

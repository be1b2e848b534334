import { type PropsWithChildren, type ReactNode, useEffect } from 'react'

import { runPush } from '@/services/push/push.service'

export function PushProvider({ children }: PropsWithChildren): ReactNode {
	useEffect(() => runPush(), [])
	return children
}

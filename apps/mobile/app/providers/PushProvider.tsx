import { type PropsWithChildren, type ReactNode, useEffect } from 'react'

import { defineBackgroundCheck } from '@/services/push/background-check.service'
import { runPush } from '@/services/push/push.service'

defineBackgroundCheck()

export function PushProvider({ children }: PropsWithChildren): ReactNode {
	useEffect(() => runPush(), [])
	return children
}

import { type ReactElement, type ReactNode, useEffect } from 'react'
import { Provider } from 'react-redux'

import { startCrashReports } from '@/services/crash-reports/crash-reports.service'
import { runSession } from '@/services/session/app-lifecycle.service'
import { dialServer } from '@/services/socket/web-socket.service'
import { store } from '@/store/store'

void startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN)

export function SessionProvider({
	children
}: {
	children: ReactNode
}): ReactElement {
	useEffect(() => runSession(dialServer), [])
	return <Provider store={store}>{children}</Provider>
}

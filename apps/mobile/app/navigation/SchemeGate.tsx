import { useIsFocused } from '@react-navigation/native'
import { type ReactNode, useEffect, useState } from 'react'

import { BARRIER_MESSAGES } from '@crime-watch/contract/membership'

import { Page } from '@/components/layout/Page'
import { LoadFailure } from '@/components/ui/LoadFailure'
import { Spinner } from '@/components/ui/Spinner'
import { toast } from '@/components/ui/toast'

import { useMySchemes } from '@/hooks/useMySchemes'
import { useStack } from '@/hooks/useStack'

interface Props {
	schemeId: string
	pastBarrier: boolean
	children: ReactNode
}

/** Draws a scheme's screen only while the person has access, and leaves when it goes. */
export function SchemeGate({
	schemeId,
	pastBarrier,
	children
}: Props): ReactNode {
	const { schemes, error, refresh } = useMySchemes()
	const stack = useStack()
	const focused = useIsFocused()
	const mine = schemes.find(({ scheme }) => scheme.id === schemeId)
	const allowed = !!mine && (!mine.barrier || pastBarrier)

	// The cached list may not yet hold a scheme that has just been joined.
	const [certain, setCertain] = useState(false)
	if (allowed && !certain) setCertain(true)
	useEffect(() => {
		if (!certain) void refresh().then(() => setCertain(true))
	}, [certain, refresh])

	const refusal =
		!allowed && certain && (mine || !error)
			? BARRIER_MESSAGES[mine?.barrier ?? 'removed']
			: null
	useEffect(() => {
		if (!refusal || !focused) return
		toast.info(refusal)
		stack.popToTop()
	}, [refusal, focused, stack])

	if (allowed) return children
	return (
		<Page title='Opening'>
			{error && !refusal ? (
				<LoadFailure error={error} onRetry={refresh} />
			) : (
				<Spinner />
			)}
		</Page>
	)
}

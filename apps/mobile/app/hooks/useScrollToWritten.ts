import { useIsFocused } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import { type RefObject, useEffect, useRef } from 'react'

/**
 * A ref for a list. When `writtenId` names something new, the list goes to the
 * end where that shows, from wherever it had been scrolled to.
 */
export function useScrollToWritten<Item>(
	writtenId: string | undefined,
	scroll: 'scrollToTop' | 'scrollToEnd'
): RefObject<FlashListRef<Item> | null> {
	const view = useRef<FlashListRef<Item>>(null)
	const due = useRef(false)
	// A list beneath a form cannot be scrolled.
	const focused = useIsFocused()
	useEffect(() => {
		if (writtenId) due.current = true
	}, [writtenId])
	useEffect(() => {
		if (!focused || !due.current) return
		due.current = false
		view.current?.[scroll]({ animated: false })
	}, [writtenId, focused, scroll])
	return view
}

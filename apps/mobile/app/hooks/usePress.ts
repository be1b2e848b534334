import { useState } from 'react'

import { toast } from '@/components/ui/toast'

/** Runs a handler, says while its promise is pending, and toasts its failure. */
export function usePress(
	handler: () => unknown
): [press: () => void, pending: boolean] {
	const [pending, setPending] = useState(false)

	function press(): void {
		const result = handler()
		if (!(result instanceof Promise)) return
		setPending(true)
		result.catch(toast.error).finally(() => setPending(false))
	}

	return [press, pending]
}

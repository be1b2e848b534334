import { useEffect, useState } from 'react'

import {
	type CodePreview,
	type HeldCode,
	previewCode
} from '@crime-watch/contract/invite-replies'

import { type ApiError, asApiError } from '@/services/api/api-error'
import { callApi } from '@/services/api/call-api.service'

interface Answer {
	preview?: CodePreview
	error?: ApiError
}

/** What a code invites its holder to. Neither part is set while it is being looked up. */
export function useCodePreview({
	code,
	proof,
	email
}: Partial<HeldCode>): Answer & { retry: () => void } {
	const [tries, setTries] = useState(0)
	const [answer, setAnswer] = useState<Answer & { asked: string }>()
	const asked = [code, proof, email, tries].join()

	useEffect(() => {
		if (!code) return
		let current = true
		callApi(previewCode, { body: { code, proof, email } }).then(
			preview => current && setAnswer({ asked, preview }),
			(error: unknown) =>
				current && setAnswer({ asked, error: asApiError(error) })
		)
		return () => {
			current = false
		}
	}, [code, proof, email, asked])

	return {
		...(answer?.asked === asked && answer),
		retry: () => setTries(tries + 1)
	}
}

import { useState } from 'react'

import { likelyMeant } from '@crime-watch/contract/email-slips'

import { ApiError } from '@/services/api/api-error'

interface SlipCheck {
	/** Throws an error for the `email` field, the first time that a doubtful address is sent. */
	query: (address: string) => void
	suggestion: string | null
}

export function useSlipCheck(): SlipCheck {
	const [queried, setQueried] = useState('')
	return {
		suggestion: likelyMeant(queried),
		query(address) {
			const meant = likelyMeant(address)
			if (!meant || address === queried) return
			setQueried(address)
			const message = `Did you mean ${meant}? If it is right as it is, send it again.`
			throw new ApiError({
				status: 400,
				code: 'likely_slip',
				message,
				fields: { email: message }
			})
		}
	}
}

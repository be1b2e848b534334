import { useState } from 'react'

import type { Drafting } from './draft.types'

export function useDraft(code = ''): Drafting {
	const [draft, setDraft] = useState({ code, displayName: '', email: '' })
	return {
		draft,
		onDraft: change => setDraft(last => ({ ...last, ...change }))
	}
}

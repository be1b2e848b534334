import {
	type ListChoices,
	previewList
} from '@crime-watch/contract/contact-lists'

import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import type { Reading } from './draft'

export function useListReader(): (
	body: Reading['body'],
	query?: ListChoices
) => Promise<Reading> {
	const params = { schemeId: useScheme().schemeId }
	const [preview] = useWrite(previewList)
	return async (body, query = {}) => ({
		body,
		query,
		preview: await preview({ params, query, body })
	})
}

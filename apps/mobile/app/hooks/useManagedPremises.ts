import { PAGE_SIZE } from '@crime-watch/contract/paging'
import { type Premises, listPremises } from '@crime-watch/contract/premises'

import { type List, useList } from './useList'
import { useScheme } from './useScheme'

/** The premises that the viewer manages in the screen's scheme. */
export function useManagedPremises(): List<Premises> {
	const { schemeId } = useScheme()
	return useList(listPremises, {
		params: { schemeId },
		query: { managed: true, limit: PAGE_SIZE.most }
	})
}

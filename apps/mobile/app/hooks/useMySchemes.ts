import type { MyScheme } from '@crime-watch/contract/my-schemes'
import type { Page } from '@crime-watch/contract/paging'

import { api } from '@/store/api/api'
import { MY_SCHEMES } from '@/store/api/read-target'
import { refetchMySchemes } from '@/store/api/refetch.actions'
import { store } from '@/store/store'

import type { Read } from './useRead'
import { useReadState } from './useReadState'

const NONE: MyScheme[] = []

function refresh(): Promise<void> {
	return store.dispatch(refetchMySchemes())
}

/** The session keeps this loaded, so using it makes no request. */
export function useMySchemes(): Read<Page<MyScheme>> & { schemes: MyScheme[] } {
	// Every scheme's screen uses this, so a refetch alone must not redraw them.
	const { data, error } = api.endpoints.read.useQueryState(MY_SCHEMES, {
		selectFromResult: query => ({
			data: query.currentData,
			error: query.error
		})
	})
	const state = useReadState(MY_SCHEMES, {
		data: data as Page<MyScheme> | null | undefined,
		error,
		isFetching: false
	})
	return { ...state, schemes: state.data?.items ?? NONE, refresh }
}

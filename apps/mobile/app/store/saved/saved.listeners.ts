import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit'

import type { MyScheme } from '@crime-watch/contract/my-schemes'
import type { Page } from '@crime-watch/contract/paging'

import { type Failure, isRefusal } from '@/services/api/api-error'
import { api } from '@/store/api/api'
import { MY_SCHEMES, type ReadTarget } from '@/store/api/read-target'
import type { AppDispatch, AppState, Thunk } from '@/store/store'

import { forget, matchMySchemes } from './forget.actions'
import { SAVED_LIMITS, toSaved } from './saved-rules'
import { repliesDropped, replySaved } from './saved.slice'

export const savedListeners = createListenerMiddleware()
const listen = savedListeners.startListening.withTypes<AppState, AppDispatch>()
const { read, list } = api.endpoints

function save(target: ReadTarget, data: unknown): Thunk {
	return (dispatch, getState) => {
		if (!getState().session.user) return
		const reply = toSaved(target, data, Date.now())
		dispatch(reply ? replySaved(reply) : repliesDropped([target.key]))
	}
}

function schemesIn(reply: unknown): MyScheme[] {
	return (reply as Page<MyScheme> | undefined)?.items ?? []
}

listen({
	matcher: read.matchFulfilled,
	effect({ meta, payload }, { dispatch, getState }) {
		const target = meta.arg.originalArgs
		const before = getState().saved.replies[target.key]?.data
		dispatch(save(target, payload))
		if (target.key === MY_SCHEMES.key)
			dispatch(matchMySchemes(schemesIn(before), schemesIn(payload)))
	}
})

listen({
	matcher: list.matchFulfilled,
	effect({ meta, payload }, { dispatch }) {
		const pages = payload.pages.slice(0, SAVED_LIMITS.pages)
		dispatch(save(meta.arg.originalArgs, pages))
	}
})

const isRejectedRead = isAnyOf(read.matchRejected, list.matchRejected)

listen({
	predicate: isRejectedRead,
	effect({ meta, payload }, { dispatch }) {
		if (!payload || !isRefusal(payload as Failure)) return
		dispatch(forget(({ key }) => key === meta.arg.originalArgs.key))
	}
})

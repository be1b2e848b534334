import { londonDay } from '@crime-watch/contract/london'
import type { MyScheme } from '@crime-watch/contract/my-schemes'

import { sessionEvents } from '@/services/session/session-events.service'
import { api } from '@/store/api/api'
import {
	MY_SCHEMES,
	type ReadTarget,
	isBarred,
	mayHoldDataOf
} from '@/store/api/read-target'
import { refetchReads } from '@/store/api/refetch.actions'
import type { AppState, Thunk } from '@/store/store'

import {
	type Revision,
	type SavedEntry,
	entriesIn,
	reviseEntries
} from './saved-entries'
import { SAVED_LIMITS, hasExpired } from './saved-rules'
import {
	clockRead,
	repliesDropped,
	replySaved,
	schemeLost,
	schemeRegained
} from './saved.slice'

type Test = (target: ReadTarget, fetchedAt: number) => boolean

interface LiveEntry {
	originalArgs?: unknown
	endpointName?: string
	fulfilledTimeStamp?: number
}

function liveReads(
	state: AppState
): { target: ReadTarget; paged: boolean; fetchedAt: number }[] {
	const entries: (LiveEntry | undefined)[] = Object.values(state.api.queries)
	return entries.flatMap(entry =>
		entry?.originalArgs
			? {
					target: entry.originalArgs as ReadTarget,
					paged: entry.endpointName === 'list',
					fetchedAt: entry.fulfilledTimeStamp ?? Infinity
				}
			: []
	)
}

/** Takes the matching replies off the disk and off the screen. */
export function forget(matches: Test): Thunk<ReadTarget[]> {
	return (dispatch, getState) => {
		const saved = Object.values(getState().saved.replies)
			.filter(reply => matches(reply.target, reply.savedAt))
			.map(reply => reply.target.key)
		dispatch(repliesDropped(saved))

		const live = liveReads(getState()).filter(read =>
			matches(read.target, read.fetchedAt)
		)
		for (const { target, paged } of live)
			dispatch(
				paged
					? api.util.updateQueryData('list', target, () => ({
							pages: [],
							pageParams: []
						}))
					: api.util.updateQueryData('read', target, () => null)
			)
		return live.map(read => read.target)
	}
}

export function wipeScheme(schemeId: string): Thunk {
	return (dispatch, getState) => {
		const { session, saved } = getState()
		if (!session.user || saved.lost.includes(schemeId)) return
		dispatch(schemeLost(schemeId))
		const wiped = dispatch(
			forget(target => mayHoldDataOf(target, schemeId))
		)
		const stillAllowed = wiped.filter(read => !isBarred(read, [schemeId]))
		dispatch(refetchReads([MY_SCHEMES, ...stillAllowed]))
		void sessionEvents.schemeWiped.send(schemeId)
	}
}

/** Wipes each scheme that a fresh My schemes lacks or shows behind a barrier. */
export function matchMySchemes(before: MyScheme[], now: MyScheme[]): Thunk {
	return (dispatch, getState) => {
		const { saved } = getState()
		const open = now
			.filter(item => !item.barrier)
			.map(item => item.scheme.id)
		const known = [
			...[...before, ...now].map(item => item.scheme.id),
			...Object.values(saved.replies).flatMap(
				reply => reply.target.schemeId ?? []
			)
		]
		for (const id of new Set(known))
			if (!open.includes(id)) dispatch(wipeScheme(id))
		for (const id of saved.lost)
			if (open.includes(id)) dispatch(schemeRegained(id))
	}
}

/** Revises the gallery entries in saved replies, and keeps the rest of each readable offline. */
export function reviseSavedEntries(revise: Revision): Thunk {
	return (dispatch, getState) => {
		const replies = Object.values(getState().saved.replies).filter(reply =>
			reply.target.topics.includes('gallery')
		)
		const gone = replies
			.flatMap(reply => entriesIn(reply.data))
			.filter(entry => !revise(entry))
		const revised = replies.flatMap(reply => {
			const data = reviseEntries(reply.data, revise)
			return data === reply.data ? [] : { ...reply, data }
		})
		if (revised.length === 0) return
		const stale = dispatch(
			forget(
				({ key, url, schemeId }) =>
					revised.some(reply => reply.target.key === key) ||
					gone.some(
						entry =>
							entry.schemeId === schemeId &&
							url.includes(entry.id)
					)
			)
		)
		for (const reply of revised) if (reply.data) dispatch(replySaved(reply))
		dispatch(refetchReads(stale))
	}
}

/** A shared entry goes when it expires, with or without a connection. */
function unlessShareOver(entry: SavedEntry): SavedEntry | undefined {
	const { source, banEnd } = entry
	return source && banEnd && banEnd < londonDay(new Date(Date.now()))
		? undefined
		: entry
}

export function expireReplies(): Thunk {
	return (dispatch, getState) => {
		const now = Date.now()
		const woundBack =
			now < getState().saved.clockAt - SAVED_LIMITS.clockSlackMs
		const expired = dispatch(
			forget((target, at) => woundBack || hasExpired(target, at, now))
		)
		dispatch(reviseSavedEntries(unlessShareOver))
		dispatch(clockRead(now))
		dispatch(refetchReads(expired))
	}
}

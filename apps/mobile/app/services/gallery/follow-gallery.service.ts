import { recheckEntries } from '@crime-watch/contract/gallery-search'

import { callApi } from '@/services/api/call-api.service'
import { forgetImages } from '@/services/files/images.service'
import { sessionEvents } from '@/services/session/session-events.service'
import { onFrame } from '@/services/socket/frames.service'
import { flushStore } from '@/store/persistence'
import { reviseSavedEntries } from '@/store/saved/forget.actions'
import { entriesIn, withoutPhotos } from '@/store/saved/saved-entries'
import { store } from '@/store/store'

const keyOf = ({ id, schemeId }: { id: string; schemeId: string }): string =>
	`${schemeId} ${id}`

/** Only a list on screen is fetched again, so the other saved copies are checked here. */
async function recheck(changedId: string | null): Promise<void> {
	const saved = Object.values(store.getState().saved.replies)
		.filter(reply => reply.target.topics.includes('gallery'))
		.flatMap(reply => entriesIn(reply.data))
		.filter(entry => changedId === null || entry.schemeId === changedId)
	if (saved.length === 0) return
	const entries = [
		...new Map(
			saved.map(({ id, schemeId }) => [
				keyOf({ id, schemeId }),
				{ id, schemeId }
			])
		).values()
	]
	const { items } = await callApi(recheckEntries, { body: { entries } })
	const standing = new Map(items.map(item => [keyOf(item), item.photoIds]))
	const gone = new Set(entries.map(keyOf).filter(key => !standing.has(key)))
	const lostPhotos = saved.flatMap(entry =>
		entry.photoIds.filter(
			id => standing.get(keyOf(entry))?.includes(id) === false
		)
	)
	if (gone.size === 0 && lostPhotos.length === 0) return
	store.dispatch(
		reviseSavedEntries(entry =>
			gone.has(keyOf(entry))
				? undefined
				: withoutPhotos(entry, lostPhotos)
		)
	)
	forgetImages()
	await flushStore()
}

/** Takes entries and photos off the device as they go, until the returned function is called. */
export function followGallery(): () => void {
	// A check that is lost with the connection is made again when that is back.
	const check = (schemeId: string | null): void =>
		void recheck(schemeId).catch(() => undefined)
	const stops = [
		onFrame(
			'changed',
			({ topics, schemeId }) =>
				topics.includes('gallery') && check(schemeId)
		),
		sessionEvents.reconnected.listen(() => check(null))
	]
	return () => stops.forEach(stop => stop())
}

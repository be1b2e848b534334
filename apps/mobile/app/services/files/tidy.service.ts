import { sessionEvents } from '@/services/session/session-events.service'

import { forgetImages } from './images.service'
import { followSavedGallery } from './kept-thumbnails.service'
import { clearScratch } from './scratch.service'

/** Clears images and copies as access ends, until the returned function is called. */
export function keepFilesTidy(): () => void {
	clearScratch()
	const stops = [
		followSavedGallery(),
		sessionEvents.schemeWiped.listen(forgetImages),
		sessionEvents.signedOut.listen(forgetImages),
		sessionEvents.signedOut.listen(clearScratch)
	]
	return () => stops.forEach(stop => stop())
}

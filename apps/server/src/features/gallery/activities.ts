import { activity } from '#access/activity'

const TARGET = 'galleryEntry'

export const PROPOSED = activity(
	'gallery.proposed',
	TARGET,
	'proposed a gallery entry'
)
export const ADDED = activity('gallery.added', TARGET, 'added a gallery entry')
export const OPENED = activity(
	'gallery.opened',
	TARGET,
	'opened a gallery entry'
)
export const EDITED = activity(
	'gallery.edited',
	TARGET,
	'edited a gallery entry'
)
export const APPROVED = activity(
	'gallery.approved',
	TARGET,
	'approved a gallery entry'
)
export const REMOVED = activity(
	'gallery.removed',
	TARGET,
	'removed a gallery entry'
)
export const EXPIRED = activity(
	'gallery.expired',
	TARGET,
	'marked a gallery entry as expired'
)
export const PHOTOS_DELETED = activity(
	'gallery.photos_deleted',
	TARGET,
	'deleted the photos of an expired gallery entry'
)
export const LAPSED = activity(
	'gallery.lapsed',
	TARGET,
	'erased a gallery entry that nobody had approved'
)

export const SEARCHED = activity(
	'gallery.searched',
	'scheme',
	'searched the gallery'
)
export const SEARCHED_ELSEWHERE = activity(
	'gallery.searched_by_other',
	'scheme',
	'recorded that a search in a linked scheme showed a shared gallery entry'
)
export const SHARED = activity(
	'gallery.shared',
	TARGET,
	'shared a gallery entry with a linked scheme'
)
export const RECEIVED = activity(
	'gallery.shared_by_other',
	TARGET,
	'recorded that a linked scheme shared a gallery entry'
)
export const WITHDRAWN = activity(
	'gallery.withdrawn',
	TARGET,
	'withdrew a gallery entry from a linked scheme'
)
export const SHARE_ENDED = activity(
	'gallery.share_ended',
	TARGET,
	'stopped sharing a gallery entry with a linked scheme'
)
export const SHARE_GONE = activity(
	'gallery.share_ended_by_other',
	TARGET,
	'recorded that a gallery entry from a linked scheme is no longer shared'
)

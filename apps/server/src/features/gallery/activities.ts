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

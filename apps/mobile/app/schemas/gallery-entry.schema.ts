import { z } from 'zod'

import { createEntry } from '@crime-watch/contract/gallery'

type Typed = z.input<typeof createEntry.body>

/** The form keeps hidden venues, or a change of type and back would widen a ban to every premises. */
export const galleryEntrySchema = z
	.custom<Typed>()
	.transform((typed): Typed =>
		typed.kind === 'interest' ? { ...typed, venues: [] } : typed
	)
	.pipe(createEntry.body)

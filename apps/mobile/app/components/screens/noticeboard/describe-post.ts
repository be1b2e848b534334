import type { OpenPost, Post } from '@crime-watch/contract/posts'

import { counted } from '@/utils/words'

export const AUDIENCE_LABELS: Record<Post['audience'], string> = {
	scheme: 'This scheme',
	linked: 'Linked schemes',
	all: 'All schemes'
}

/** "From Harbour Pubs, Eastmere", for a post that another scheme sent. */
export function sayOrigin({ origin }: Post): string | undefined {
	return origin ? `From ${origin.name}, ${origin.town}` : undefined
}

export function saySpread({
	schemes,
	readers
}: NonNullable<OpenPost['spread']>): string {
	const read =
		readers === 0
			? 'Nobody else has read it yet.'
			: `Read by ${counted(readers, 'person', 'people')}.`
	return schemes > 1 ? `In ${counted(schemes, 'scheme')}. ${read}` : read
}

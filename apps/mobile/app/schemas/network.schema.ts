import { z } from 'zod'

import { accessNote } from '@crime-watch/contract/directory'
import { readJoinToken } from '@crime-watch/contract/joining'
import { askToLink } from '@crime-watch/contract/links'
import { slug } from '@crime-watch/contract/schemes'

function lastPart(address: string): string {
	return (
		address
			.trim()
			.replace(/\/*([?#].*)?$/, '')
			.split('/')
			.at(-1) ?? ''
	)
}

/** A scheme's slug, typed alone or pasted as the address of its public page. */
const webAddress = z.string().transform(lastPart).pipe(slug)

export const linkForm = askToLink.body.extend({ slug: webAddress })

export const accessForm = z.object({ note: accessNote })

export const unlistedForm = accessForm
	.extend({ slug: z.string().trim().min(1) })
	.transform(({ slug: address, note }) => {
		const token = readJoinToken(address)
		return token ? { note, token } : { note, slug: lastPart(address) }
	})

import { z } from 'zod'

import { attachment } from './attachments.ts'
import { id, line, prose, version } from './fields.ts'
import { route } from './route.ts'

export const MOST_NOTICES = 10

export const NOT_FOR_REPORTS =
	'This is not a way to report a crime. In an emergency call 999, or otherwise 101.'

const homepage = z.object({
	schemeId: id,
	headline: z.string(),
	about: z.string(),
	contactLine: z.string(),
	notices: z.array(z.string()),
	logo: attachment.nullable(),
	/** Where the logo is served from while the page is published. */
	logoPath: z.string().nullable(),
	/** The link behind “Ask to join”, if a Coordinator has put it on the page. */
	joinUrl: z.string().nullable(),
	published: z.boolean(),
	/** The page's public address. */
	url: z.string(),
	version
})
export type Homepage = z.infer<typeof homepage>

export const getHomepage = route({
	method: 'GET',
	path: '/schemes/:schemeId/homepage',
	summary:
		'The scheme’s public page. A draft is blank to all but Coordinators',
	access: 'member',
	topics: ['homepage', 'schemes', 'joining'],
	reply: homepage
})

export const saveHomepage = route({
	method: 'PUT',
	path: '/schemes/:schemeId/homepage',
	summary:
		'Change, publish or take down the public page. What is left out stays as it is',
	access: 'runScheme',
	logs: true,
	topics: ['homepage'],
	body: z
		.object({
			headline: line(120),
			about: prose(5000),
			contactLine: line(200),
			notices: z
				.array(prose(1000))
				.max(MOST_NOTICES)
				.overwrite(notices => notices.filter(Boolean)),
			/** An image that the caller has just uploaded, or the present logo. */
			logoId: id.nullable(),
			published: z.boolean(),
			version
		})
		.partial(),
	reply: homepage
})

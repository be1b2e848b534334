import { createEntry } from '@crime-watch/contract/gallery'
import { shareEntry } from '@crime-watch/contract/gallery-sharing'
import { reportIncident } from '@crime-watch/contract/incidents'
import { directLink } from '@crime-watch/contract/links'
import type { Input } from '@crime-watch/contract/route'

import type { Cast } from './cast.ts'
import { linkSchemes } from './links.ts'
import type { SignIn, TestServer } from './server.ts'
import { aPhoto, upload } from './uploads.ts'

export const A_BAN = {
	name: 'Dale Orrick',
	reason: 'Threatened staff.',
	banStart: '2020-01-01'
}

export const A_THEFT = {
	occurredAt: '2020-01-01T12:00:00.000Z',
	venue: 'Quay Stores',
	category: 'theft' as const,
	description: 'Two bottles taken.'
}

/** Adds an entry with one photo, and gives it with the params that name it. */
export async function addEntry(
	t: TestServer,
	who: SignIn,
	schemeId: string,
	fields: Partial<Input<typeof createEntry>['body']> = {}
) {
	const photo = await upload(t, who, schemeId, await aPhoto())
	const entry = await t.call(who, createEntry, {
		params: { schemeId },
		body: { ...A_BAN, photoIds: [photo.id], ...fields }
	})
	return { ...entry, params: { schemeId, entryId: entry.id } }
}

/** Links two schemes with gallery sharing on at both ends, and gives the link's id. */
export async function linkGalleries(t: TestServer, one: Cast, other: Cast) {
	const linkId = await linkSchemes(t, one, other)
	for (const { coordinator, params } of [one, other])
		await t.call(coordinator, directLink, {
			params: { ...params, linkId },
			body: { gallery: true }
		})
	return linkId
}

/** Shares an entry, and gives the params that name the share. */
export async function share(
	t: TestServer,
	who: SignIn,
	{ params }: { params: { schemeId: string; entryId: string } },
	to: { schemeId: string }
) {
	const { items } = await t.call(who, shareEntry, {
		params,
		body: { schemeIds: [to.schemeId], reason: 'Seen near the wharf.' }
	})
	return { ...params, shareId: items[0]?.id ?? '' }
}

export async function addIncident(
	t: TestServer,
	who: SignIn,
	schemeId: string,
	fields: Partial<Input<typeof reportIncident>['body']> = {}
) {
	const incident = await t.call(who, reportIncident, {
		params: { schemeId },
		body: { ...A_THEFT, ...fields }
	})
	return { ...incident, params: { schemeId, incidentId: incident.id } }
}

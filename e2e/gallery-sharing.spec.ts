import { publishAgreement } from '@crime-watch/contract/agreements'
import { createEntry } from '@crime-watch/contract/gallery'
import { acceptLink, askToLink, directLink } from '@crime-watch/contract/links'

import { silhouette } from '../apps/server/src/cli/driver/drawings.ts'
import { uploadAs } from '../apps/server/src/cli/driver/uploads.ts'
import { DESK_SIZE } from './support/device.ts'
import { button, fillIn, heading, tile } from './support/journeys.ts'
import { checkScreen, expect, test } from './support/test.ts'

const row = (page, name) => page.getByRole('button', { name })

async function ban({ coordinator, params, id }, name, drawing = 1) {
	const photo = await uploadAs(coordinator, id, await silhouette(drawing))
	await coordinator.call(createEntry, {
		params,
		body: {
			name,
			reason: 'Threatened staff.',
			banStart: '2020-01-01',
			banEnd: '2099-06-30',
			photoIds: [photo.id]
		}
	})
}

async function enterGallery(page) {
	await tile(page, 'Gallery').click()
	await button(page, 'I understand').click()
}

test('an entry is shared over a link, read there, counted and withdrawn', async ({
	cast,
	phoneOf
}) => {
	const shops = await cast.scheme(await cast.person('Ann Reed'), 'Mill Shops')
	const pubs = await cast.scheme(await cast.person('Tom Hale'), 'Wharf Pubs')
	const { id: linkId } = await pubs.coordinator.call(askToLink, {
		params: pubs.params,
		body: { slug: shops.slug }
	})
	await shops.coordinator.call(acceptLink, {
		params: { ...shops.params, linkId },
		body: {}
	})
	await pubs.coordinator.call(directLink, {
		params: { ...pubs.params, linkId },
		body: { gallery: true }
	})
	await ban(shops, 'Dale Orrick')
	const ann = await phoneOf(shops.coordinator)
	const tom = await phoneOf(pubs.coordinator)

	await enterGallery(ann)
	await row(ann, 'Dale Orrick').click()
	await expect(ann.getByText('must switch on gallery sharing')).toBeVisible()
	await button(ann, 'Linked schemes').click()
	await ann.getByRole('switch', { name: 'Share gallery entries' }).click()
	await button(ann, 'Allow').click()
	await expect(ann.getByText('Approvers in either scheme')).toBeVisible()
	await checkScreen(ann, 'link-gallery')
	await button(ann, 'Back').click()

	await button(ann, 'Share with a linked scheme').click()
	await ann.getByRole('checkbox', { name: 'Wharf Pubs' }).click()
	await button(ann, 'Share entry').click()
	await expect(ann.getByText('Fill this in.')).toBeVisible()
	await fillIn(ann, { 'Why do they need it?': 'He drinks on the wharf.' })
	await checkScreen(ann, 'share-entry')
	await button(ann, 'Share entry').click()
	await expect(ann.getByText('Not opened')).toBeVisible()

	await enterGallery(tom)
	await expect(row(tom, 'Dale Orrick')).toContainText('From Mill Shops')
	await checkScreen(tom, 'gallery-with-shared')
	await row(tom, 'Dale Orrick').click()
	await expect(tom.getByText('Shared by Mill Shops')).toBeVisible()
	await expect(row(tom, /Edit entry|Remove entry|Share with/)).toHaveCount(0)
	await expect(tom.getByText('Ann Reed')).toBeHidden()
	await checkScreen(tom, 'shared-entry')

	await button(ann, 'Back').click()
	await row(ann, 'Dale Orrick').click()
	await expect(ann.getByText('Opened 1 time')).toBeVisible()
	await button(ann, 'Withdraw from Wharf Pubs').scrollIntoViewIfNeeded()
	await checkScreen(ann, 'entry-shares')
	await button(ann, 'Withdraw from Wharf Pubs').click()
	await button(ann, 'Withdraw').click()
	await expect(tom.getByText('is no longer there')).toBeVisible()
	await expect(tom.getByText('Dale Orrick')).toHaveCount(0)
	await expect(tom.locator('img[src^="data:image/webp"]')).toHaveCount(0)
})

test('an officer searches their galleries, and is told of the one that was left out', async ({
	cast,
	phoneOf
}) => {
	const officer = await cast.person('Jo Marsh')
	const owner = await cast.person('Ann Reed')
	const schemes = []
	for (const [name, banned] of [
		['Mill Shops', 'Dale Orrick'],
		['Wharf Pubs', 'Dale Orick'],
		['Quay Hotels', 'Dale Orrick']
	]) {
		const scheme = await cast.scheme(owner, name)
		await cast.join(scheme, officer, 'authority')
		await ban(scheme, banned, schemes.push(scheme))
	}
	await owner.call(publishAgreement, {
		params: schemes[2].params,
		body: { text: 'Keep it private.' }
	})

	const page = await phoneOf(officer)
	await page.getByRole('link', { name: 'My schemes' }).click()
	await row(page, /^Search galleries/).click()
	await expect(heading(page, 'Data protection notice')).toBeVisible()
	await button(page, 'I understand').click()
	const search = async name => {
		await page.getByRole('searchbox', { name: 'Name or alias' }).fill(name)
		await button(page, 'Search').click()
	}

	await search('Lorna Pethick')
	await expect(
		page.getByText('No match in the 2 schemes searched')
	).toBeVisible()
	await expect(
		row(page, /^Quay Hotels.*Accept this scheme’s rules/)
	).toBeVisible()
	await search('dale orrick')
	await expect(row(page, /^Dale Orrick/)).toContainText(
		/1 Jan 2020 to 30 Jun 2099\sMill Shops/
	)
	await expect(heading(page, 'Similar names')).toBeVisible()
	await checkScreen(page, 'gallery-search')

	await page.setViewportSize(DESK_SIZE)
	await row(page, /Dale Orick/).click()
	await expect(page.getByRole('region', { name: 'Detail' })).toContainText(
		'Threatened staff.'
	)
	await checkScreen(page, 'gallery-search-desk')
})

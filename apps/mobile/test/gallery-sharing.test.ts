import { uploadAttachment } from '@crime-watch/contract/attachments'
import { createEntry, removeEntry } from '@crime-watch/contract/gallery'
import {
	shareEntry,
	withdrawShare
} from '@crime-watch/contract/gallery-sharing'
import { acceptLink, askToLink, directLink } from '@crime-watch/contract/links'
import { londonDay } from '@crime-watch/contract/london'

import { appModule, closeApp, openApp, until } from '../jest/app'
import { storage } from '../jest/fakes/file-system'
import { network } from '../jest/fakes/network'
import { openAppAs, smallScheme } from '../jest/journeys'
import { PHOTO } from '../jest/samples'

const saved = () =>
	JSON.stringify(appModule('store/store').store.getState().saved.replies)

async function ban({ coordinator, params }, name) {
	const form = new FormData()
	form.set('file', new File([PHOTO.bytes], PHOTO.name))
	const photo = await coordinator.call(uploadAttachment, { body: form })
	const { id } = await coordinator.call(createEntry, {
		params,
		body: {
			name,
			reason: 'Threatened staff.',
			photoIds: [photo.id],
			banStart: '2020-01-01',
			banEnd: londonDay(new Date())
		}
	})
	return { ...params, entryId: id }
}

/** A phone back on Home, having saved its scheme's own entry and a shared one, with their thumbnails. */
async function phoneWithSharedEntry() {
	const [from, to] = [await smallScheme(), await smallScheme()]
	const { id: linkId } = await from.coordinator.call(askToLink, {
		params: from.params,
		body: { slug: to.scheme.slug }
	})
	await to.coordinator.call(acceptLink, {
		params: { ...to.params, linkId },
		body: {}
	})
	for (const { coordinator, params } of [from, to])
		await coordinator.call(directLink, {
			params: { ...params, linkId },
			body: { gallery: true }
		})
	const own = await ban(to, 'Lorna Pethick')
	const params = await ban(from, 'Dale Orrick')
	const { items } = await from.coordinator.call(shareEntry, {
		params,
		body: { schemeIds: [to.scheme.id], reason: 'Seen nearby.' }
	})

	const app = await openAppAs(to.member)
	await app.fireEvent.press(await app.findByTestId('tile-Gallery'))
	await app.press('I understand')
	await app.press(/Dale Orrick/)
	await app.findByText('Threatened staff.')
	await until(() => expect(storage.files.size).toBe(2))
	await app.press('Back')
	await until(() => expect(app.queryByText('Threatened staff.')).toBeNull())
	await app.press('Back')
	return {
		withdraw: () =>
			from.coordinator.call(withdrawShare, {
				params: { ...params, shareId: items[0].id }
			}),
		removeOwn: () => to.coordinator.call(removeEntry, { params: own })
	}
}

async function expectOnlyOwnEntry() {
	await until(() => expect(storage.files.size).toBe(1))
	expect(saved()).not.toContain('Dale Orrick')
	expect(saved()).toContain('Lorna Pethick')
}

test('a withdrawn or removed entry and its thumbnail leave the phone, with no gallery screen open', async () => {
	const { withdraw, removeOwn } = await phoneWithSharedEntry()
	await withdraw()
	await expectOnlyOwnEntry()
	await removeOwn()
	await until(() => expect(storage.files.size).toBe(0))
	expect(saved()).not.toContain('Lorna Pethick')
})

test('one withdrawn while the app was closed leaves at the next contact', async () => {
	const { withdraw } = await phoneWithSharedEntry()
	await closeApp()
	await withdraw()
	await openApp()
	await expectOnlyOwnEntry()
})

test('one that expires leaves with no connection at all', async () => {
	await phoneWithSharedEntry()
	await closeApp()
	network.connected = false
	const later = Date.now() + 26 * 3_600_000
	jest.spyOn(Date, 'now').mockReturnValue(later)
	await openApp()
	await expectOnlyOwnEntry()
})

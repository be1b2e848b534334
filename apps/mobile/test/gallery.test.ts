import { Platform } from 'react-native'

import { uploadAttachment } from '@crime-watch/contract/attachments'
import { createEntry } from '@crime-watch/contract/gallery'
import { londonDay } from '@crime-watch/contract/london'

import { appModule, closeApp, openApp, until } from '../jest/app'
import { storage } from '../jest/fakes/file-system'
import { network } from '../jest/fakes/network'
import { display } from '../jest/fakes/screen-capture'
import { openAppAs, smallScheme } from '../jest/journeys'
import { PHOTO, isOnDisk } from '../jest/samples'

const HOUR_MS = 3_600_000

async function schemeWithBanEndingToday() {
	const { coordinator, member, params } = await smallScheme()
	const form = new FormData()
	form.set('file', new File([PHOTO.bytes], PHOTO.name))
	const photo = await coordinator.call(uploadAttachment, { body: form })
	await coordinator.call(createEntry, {
		params,
		body: {
			name: 'Dale Orrick',
			reason: 'Threatened staff.',
			photoIds: [photo.id],
			banStart: '2020-01-01',
			banEnd: londonDay(new Date())
		}
	})
	return member
}

async function enterGallery(app) {
	await app.fireEvent.press(await app.findByTestId('tile-Gallery'))
	await app.press('I understand')
}

test('screenshots are blocked from the notice until the last gallery screen closes', async () => {
	const app = await openAppAs(await schemeWithBanEndingToday())
	await app.fireEvent.press(await app.findByTestId('tile-Gallery'))
	await app.findByText('Data protection notice')
	expect(network.requests.join()).not.toContain('/gallery')
	await app.press('I understand')
	await app.press(/Dale Orrick/)
	await app.findByText('Threatened staff.')
	const blocked = {
		captureBlocked: true,
		switcherBlurred: Platform.OS === 'ios'
	}
	expect(display).toEqual(blocked)

	await app.press('Back')
	await until(() => expect(app.queryByText('Threatened staff.')).toBeNull())
	expect(display).toEqual(blocked)
	await app.press('Back')
	await until(() =>
		expect(display).toEqual({
			captureBlocked: false,
			switcherBlurred: false
		})
	)
})

test('the grid reads offline, shows a ban that has since ended as expired, and is gone after 72 hours', async () => {
	let app = await openAppAs(await schemeWithBanEndingToday())
	await enterGallery(app)
	await app.findByText('Banned')
	await until(() => expect(storage.files.size).toBe(1))
	expect(isOnDisk('WEBP')).toBe(false)

	network.connected = false
	const start = Date.now()
	async function reopenAfter(hours) {
		await closeApp()
		jest.spyOn(Date, 'now').mockReturnValue(start + hours * HOUR_MS)
		app = await openApp()
		await app.findByText('Welcome back')
		appModule('store/store').store.dispatch(
			appModule('store/session/session.slice').unlocked()
		)
		await enterGallery(app)
	}

	await reopenAfter(48)
	await app.findByRole('button', { name: /Dale Orrick.*Expired/ })
	expect(app.queryByText('Banned')).toBeNull()
	expect(storage.files.size).toBe(1)

	await reopenAfter(73)
	await app.findByText('No connection')
	expect(app.queryByText('Dale Orrick')).toBeNull()
	await until(() => expect(storage.files.size).toBe(0))
})

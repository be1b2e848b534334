import { ATTACHMENT_LIMITS } from '@crime-watch/contract/attachments'
import { listFiles } from '@crime-watch/contract/files'

import { appModule, openApp, until } from '../jest/app'
import {
	CACHE,
	DOWNLOADS,
	filesUnder,
	putFile,
	storage
} from '../jest/fakes/file-system'
import { network } from '../jest/fakes/network'
import { pickers } from '../jest/fakes/pickers'
import { openAppAs, signIn, smallScheme } from '../jest/journeys'
import { PDF, PHOTO, isOnDisk } from '../jest/samples'

const openFileServices = () =>
	openApp(() => appModule('providers/OutboxProvider').OutboxProvider)
const pick = (source: string) =>
	appModule('services/files/pick.service').pickAttachments(source, 5)

test('acceptance 12: a PDF is uploaded, previewed, shared when saving is refused, and saved', async () => {
	const { member, params } = await smallScheme()
	const app = await openAppAs(member)
	await app.fireEvent.press(await app.findByTestId('tile-Files'))

	network.intercept = (request, send) =>
		request === 'POST /attachments'
			? Promise.reject(new TypeError('Lost'))
			: send()
	pickers.choices = [PDF]
	await app.press('Upload a file')
	await app.press('Choose a document')
	await app.findByText(/needs a connection/)
	network.intercept = (_, send) => send()
	await app.press('Try again')
	await app.press(/^Café rota\.pdf/)
	await until(() => expect(pickers.previewed).toHaveLength(1))
	expect(await (await fetch(pickers.previewed[0])).text()).toContain(
		'under the mat'
	)
	expect((await member.call(listFiles, { params })).items).toHaveLength(1)
	expect(filesUnder(CACHE)).toEqual([])

	async function save() {
		await app.press(`More for ${PDF.name}`)
		// This press ends only once its questions have been answered.
		void app.press('Save to downloads')
		await app.press('Allow')
	}

	storage.grantsFolder = false
	await save()
	await app.findByText(/needs your permission to save to your downloads/)
	await app.press('Share')
	await until(() => expect(pickers.shared).toHaveLength(1))
	expect(pickers.shared[0]).toMatchObject({
		name: PDF.name,
		mimeType: PDF.mimeType
	})
	expect([...pickers.shared[0].bytes]).toEqual([...PDF.bytes])
	expect(filesUnder(DOWNLOADS)).toEqual([])

	storage.grantsFolder = true
	await save()
	await until(() => expect(filesUnder(DOWNLOADS)).toEqual([PDF.name]))
	await save()
	await until(() =>
		expect(filesUnder(DOWNLOADS)).toEqual([PDF.name, 'Café rota (2).pdf'])
	)

	await appModule('services/session/session.service').signOut()
	expect(filesUnder(CACHE)).toEqual([])
})

test('picking compresses photos, refuses what cannot be sent, and leaves no copy', async () => {
	await openFileServices()
	pickers.choices = [
		{ ...PHOTO, name: 'IMG_0042.HEIC', mimeType: 'image/heic' }
	]
	expect(await pick('photos')).toMatchObject([
		{ name: 'IMG_0042.jpg', mime: 'image/jpeg' }
	])
	expect(pickers.conversions).toMatchObject([
		{ maxWidth: 2048, maxHeight: 2048, format: 'jpeg' }
	])
	expect(await pick('photos')).toEqual([])

	pickers.choices = [
		PDF,
		{ ...PDF, bytes: new Uint8Array(ATTACHMENT_LIMITS.bytes + 1) }
	]
	await expect(pick('documents')).rejects.toThrow(/up to 20 MB/)
	pickers.choices = [{ ...PDF, name: 'Map.svg', mimeType: 'image/svg+xml' }]
	await expect(pick('documents')).rejects.toThrow(/cannot be attached/)
	pickers.cameraAllowed = false
	await expect(pick('camera')).rejects.toThrow(
		/not allowed to use the camera/
	)
	expect([...storage.files.keys()]).toEqual([])
})

test('copies left by an app that was ended part of the way through go at its next start', async () => {
	for (const folder of ['scratch/any', 'ImagePicker', 'uploads'])
		putFile(`${CACHE}${folder}/left`, PHOTO.bytes)
	await openFileServices()
	expect(filesUnder(CACHE)).toEqual([])
})

test('a gallery thumbnail is kept encrypted, only while the saved gallery names it', async () => {
	const { member, scheme } = await smallScheme()
	await openFileServices()
	await signIn(member)
	const { id } = await appModule('services/files/upload.service').uploadFile(
		{
			id: 'picked',
			name: PHOTO.name,
			mime: PHOTO.mimeType,
			bytes: PHOTO.bytes
		},
		scheme.id
	)
	const target = {
		key: 'list',
		schemeId: scheme.id,
		access: 'member',
		topics: ['gallery']
	}
	appModule('store/store').store.dispatch(
		appModule('store/saved/saved.slice').replySaved({
			target,
			data: { photoIds: [id] },
			savedAt: Date.now(),
			bytes: 100
		})
	)
	const load = () =>
		appModule('services/files/images.service').loadImage({
			attachmentId: id,
			size: 'thumbnail',
			keepOffline: true
		})
	const uri = await load()
	await until(() => expect(storage.files.size).toBe(1))
	expect(uri).toMatch(/^data:image\/webp/)
	expect(isOnDisk('WEBP')).toBe(false)

	network.connected = false
	await openFileServices()
	await appModule('services/session/session.service').resumeSession()
	expect(await load()).toBe(uri)

	jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 72 * 3_600_000)
	await openFileServices()
	await until(() => expect(storage.files.size).toBe(0))
})

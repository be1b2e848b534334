import type { Page } from '@playwright/test'
import { readFile } from 'node:fs/promises'
import sharp from 'sharp'

import { listFiles } from '@crime-watch/contract/files'

import { pdfOf } from '../apps/server/src/cli/driver/uploads.ts'
import { button, heading, tile } from './support/journeys.ts'
import { chooseFile } from './support/pickers.ts'
import { checkScreen, expect, test } from './support/test.ts'

const rota = await pdfOf('Door staff rota', 'Fridays from nine.')
const PDF = {
	name: rota.name,
	mimeType: 'application/pdf',
	buffer: Buffer.from(rota.bytes)
}
const PHOTO = {
	name: 'Side door.jpeg',
	mimeType: 'image/jpeg',
	buffer: await sharp({
		create: {
			width: 3000,
			height: 2000,
			channels: 3,
			background: '#36c6e2'
		}
	})
		.jpeg()
		.toBuffer()
}

const row = (page: Page, name: string) =>
	page.getByRole('button', { name: new RegExp(`^${name}`) })

async function askToSave(page: Page) {
	await button(page, `More for ${PDF.name}`).click()
	await button(page, 'Save to downloads').click()
}

test('acceptance 12: the library: upload, preview, a refused save that offers sharing, save and remove', async ({
	cast,
	phoneOf
}) => {
	const scheme = await cast.scheme(await cast.person('Ann Reed'), 'Mill Pubs')
	const ben = await cast.member(scheme, 'Ben Cole')
	const page = await phoneOf(ben)
	await tile(page, 'Files').click()
	await expect(page.getByText('No files yet')).toBeVisible()
	await checkScreen(page, 'files-empty')

	await button(page, 'Upload a file').click()
	await chooseFile(page, 'Choose a document', {
		...PDF,
		buffer: Buffer.from('MZ\0\0')
	})
	await expect(page.getByText(/cannot be attached/)).toBeVisible()
	await checkScreen(page, 'files-refused')
	await button(page, `Remove ${PDF.name}`).click()

	await button(page, 'Upload a file').click()
	await chooseFile(page, 'Choose a document', PDF)
	await expect(row(page, PDF.name)).toBeVisible()
	await button(page, 'Upload a file').click()
	await chooseFile(page, 'Choose a photo', PHOTO)
	await expect(row(page, 'Side door.jpg').locator('img')).toBeVisible()
	const { items } = await ben.call(listFiles, { params: scheme.params })
	expect(items[0]?.attachment.width).toBe(2048)
	await checkScreen(page, 'files')

	await row(page, 'Side door.jpg').click()
	await expect(
		page.getByRole('img', { name: 'Side door.jpg' })
	).toHaveJSProperty('naturalWidth', 2048)
	await checkScreen(page, 'image-viewer')
	await button(page, 'Close').click()

	const preview = page
		.context()
		.waitForEvent('response', reply =>
			reply.url().includes(`${items[1]?.id}/content`)
		)
	await row(page, PDF.name).click()
	expect((await preview).headers()['content-type']).toBe('application/pdf')
	await page.bringToFront()

	// Chromium on Linux has no share sheet.
	await page.evaluate(() => {
		navigator.canShare = () => true
		navigator.share = async data => {
			document.body.dataset.shared = data?.files?.[0]?.name
		}
	})
	await askToSave(page)
	await button(page, 'Don’t allow').click()
	await expect(page.getByText(/needs your permission to save/)).toBeVisible()
	await checkScreen(page, 'save-refused')
	await button(page, 'Share').click()
	await expect(page.locator('body')).toHaveAttribute('data-shared', PDF.name)

	const download = page.waitForEvent('download', saved =>
		saved.url().startsWith('blob:')
	)
	await askToSave(page)
	await button(page, 'Allow').click()
	expect((await download).suggestedFilename()).toBe(PDF.name)
	expect(await readFile(await (await download).path())).toEqual(PDF.buffer)

	await button(page, `More for ${PDF.name}`).click()
	await button(page, 'Remove').click()
	await expect(heading(page, 'Remove this file?')).toBeVisible()
	await button(page, 'Remove').click()
	await expect(row(page, PDF.name)).toBeHidden()
})

import { setJoinLink } from '@crime-watch/contract/joining'

import { openApp } from '../jest/app'
import { smallScheme } from '../jest/journeys'

test('the scanner refuses a stray QR code, and opens a poster’s request to join', async () => {
	const { coordinator, params } = await smallScheme()
	const { url } = await coordinator.call(setJoinLink, {
		params,
		body: { enabled: true }
	})
	const app = await openApp()
	await app.press('Enter a code', 'tab')
	await app.press('Scan a QR code')
	const scan = async data =>
		app.fireEvent(await app.findByTestId('viewfinder'), 'barcodeScanned', {
			data
		})

	await scan('https://example.com/menu')
	await app.findByText(/is not from a Crime Watch invitation/)
	await scan(url)
	await app.findByText(/Riverside Shops/)
	await app.findByRole('button', { name: 'Create account' })
})

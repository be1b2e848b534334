import { X509Certificate } from 'node:crypto'

import { CAST_PASSWORD } from '../apps/server/src/cli/driver/cast.ts'
import { testSettings } from '../apps/server/test/database.ts'
import {
	button,
	choosePin,
	enterPin,
	fillIn,
	heading,
	restart,
	signIn,
	tile
} from './support/journeys.ts'
import { type LiveServer, startLiveServer } from './support/live-server.ts'
import { test as base, checkScreen, expect } from './support/test.ts'
import { expectGreyTile, expectRedTile } from './support/tiles.ts'

const ANN = { email: 'ann@example.com', password: CAST_PASSWORD }
const BEN = { email: 'ben@example.com', password: CAST_PASSWORD }

const test = base.extend<{ live: LiveServer }>({
	async live({ playwright: _ }, use) {
		const data = await testSettings()
		const live = await startLiveServer(data.env)
		await use(live)
		await live.process.stop()
		await data.remove()
	},
	baseURL: ({ live }, use) => use(live.url)
})

async function draftPost(page, title) {
	await button(page, 'New post').first().click()
	await fillIn(page, { Title: title, Message: 'Please tell your staff.' })
}

test('from a first start to a red tile, and on through a crash', async ({
	live,
	newPhone
}) => {
	const { publicKey } = new X509Certificate(live.certificate)
	expect(publicKey.asymmetricKeyType).toBe('rsa')
	expect(publicKey.asymmetricKeyDetails.modulusLength).toBe(2048)

	const [printedAddress] = /https:\S+/.exec(live.process.readyLine)
	const ann = await newPhone(printedAddress)
	const ben = await newPhone(printedAddress)

	await test.step('Ann makes an account and a scheme', async () => {
		await expect(heading(ann, 'Crime Watch')).toBeVisible()
		await checkScreen(ann, 'welcome')
		await ann.getByRole('tab', { name: 'Create account' }).click()
		await fillIn(ann, {
			'Your name': 'Ann Reed',
			'Email address': ANN.email,
			Password: ANN.password
		})
		await button(ann, 'Create account').click()

		await fillIn(ann, {
			'Six-digit code': await live.process.terminal.codeFor(ANN.email)
		})
		await checkScreen(ann, 'verify-email')
		await button(ann, 'Verify').click()
		await button(ann, 'Skip for now').click()

		await expect(
			ann.getByRole('button', { name: /^Enter a code/ })
		).toBeVisible()
		await checkScreen(ann, 'home-no-scheme')
		await ann.getByRole('button', { name: /^Create a scheme/ }).click()
		await fillIn(ann, {
			'Scheme name': 'Riverside Shops',
			Town: 'Wexcombe'
		})
		await ann.getByRole('radio', { name: 'Shop watch' }).click()
		await checkScreen(ann, 'create-scheme')
		await button(ann, 'Create scheme').click()
		await expect(heading(ann, 'Riverside Shops')).toBeVisible()
	})

	await test.step('Ann invites Ben', async () => {
		await tile(ann, 'Members').click()
		await button(ann, 'Invite someone').click()
		await fillIn(ann, { 'Email address': BEN.email })
		await checkScreen(ann, 'invite')
		await button(ann, 'Send invitation').click()
		await button(ann, 'Done').click()
		await button(ann, 'Back').click()
	})

	await test.step('Ben joins with the emailed code and sets a PIN', async () => {
		const { code } = await live.emailTo(BEN.email)
		expect(code.replace(/[ -]/, '')).toHaveLength(8)
		await ben.getByRole('tab', { name: 'Enter a code' }).click()
		await fillIn(ben, {
			'Invite code': code,
			'Your name': 'Ben Cole',
			'Email address': BEN.email,
			Password: BEN.password
		})
		await checkScreen(ben, 'welcome-code')
		await button(ben, 'Join scheme').click()
		await expect(heading(ben, 'Choose a PIN')).toBeVisible()
		await checkScreen(ben, 'quick-login')
		await choosePin(ben, '24680')
		await expectGreyTile(ben, 'Noticeboard')
	})

	await test.step('Ann posts, and Ben’s tile turns red', async () => {
		await tile(ann, 'Noticeboard').click()
		await draftPost(ann, 'Fake notes about')
		await checkScreen(ann, 'post-form')
		await button(ann, 'Post').click()
		await expectRedTile(ben, 'Noticeboard', 1)
	})

	await test.step('the server is killed, and loses nothing', async () => {
		await live.process.stop('SIGKILL')
		await live.start()

		// Ann's app has stayed open, and Ben's finds the server again by itself.
		await draftPost(ann, 'Radio check')
		await button(ann, 'Post').click()
		await expectRedTile(ben, 'Noticeboard', 2)
		await restart(ben)
		await enterPin(ben, '24680')
		await expectRedTile(ben, 'Noticeboard', 2)

		// A new phone has no cache, so all that it shows is from the server.
		const spare = await newPhone()
		await signIn(spare, BEN)
		await tile(spare, 'Noticeboard').click()
		await expect(spare.getByText('Fake notes about')).toBeVisible()
		await button(spare, 'Back').click()
		await tile(spare, 'Members').click()
		await expect(spare.getByText('Ann Reed')).toBeVisible()
		await checkScreen(spare, 'members')
	})
})

import { appModule, openApp } from '../jest/app'
import { disk } from '../jest/fakes/async-storage'
import { sensor } from '../jest/fakes/local-authentication'
import { network, setConnected } from '../jest/fakes/network'
import { keychain } from '../jest/fakes/secure-store'
import { fillSignIn, openAppAs, smallScheme, typePin } from '../jest/journeys'

const home = app => app.findByRole('heading', { name: 'Riverside Shops' })
const everythingStored = () =>
	JSON.stringify([...keychain.items, ...disk.items])

async function signInAndSetPin(person) {
	const app = await openApp()
	await fillSignIn(app, person)
	await typePin(app, '24680')
	await app.findByText('Enter it again')
	await typePin(app, '24680')
	return app
}

test('a PIN opens Home after a restart, with no password and no signal', async () => {
	const { member } = await smallScheme()
	await home(await signInAndSetPin(member))

	expect(everythingStored()).not.toContain('"24680')
	expect(keychain.items.has('offline-password')).toBe(false)
	expect(JSON.parse(keychain.items.get('local-auth').value)).toEqual({
		pinHash: expect.stringMatching(/^[0-9a-f]{64}$/),
		salt: expect.stringMatching(/^(?!0+$)[0-9a-f]{32}$/),
		failedAttempts: 0,
		biometricEnabled: false
	})

	setConnected(false)
	const app = await openApp()
	await app.findByText('Welcome back')
	expect(app.queryByText('Riverside Shops')).toBeNull()
	await typePin(app, '24680')
	await home(app)
})

test('with no PIN and no signal, the password opens what is saved, for five tries', async () => {
	const { member } = await smallScheme()
	await home(await openAppAs(member))
	expect(everythingStored()).not.toContain(member.password)
	setConnected(false)
	const app = await openApp()
	await app.fill('Password', member.password)
	await app.press('Unlock')
	await home(app)

	const { checkPassword } = appModule('services/session/quick-login.service')
	// A fixed salt, so that no wrong guess can pass by chance.
	const { saltedHash } = appModule('services/session/local-auth.service')
	keychain.items.get('offline-password').value = JSON.stringify({
		salt: 'salt',
		check: saltedHash(member.password, 'salt').slice(0, 4),
		failedAttempts: 0
	})
	for (let tries = 0; tries < 5; tries++)
		await expect(checkPassword('not it')).rejects.toMatchObject({
			code: 'wrong_password'
		})
	await expect(checkPassword(member.password)).rejects.toMatchObject({
		code: 'offline'
	})

	setConnected(true)
	await checkPassword(member.password)
	await appModule('services/session/session.service').signOut()
	expect(keychain.items.has('offline-password')).toBe(false)
})

test('five wrong PINs wipe it and end the sign-in, and a restart does not reset the count', async () => {
	const { member } = await smallScheme()
	await home(await signInAndSetPin(member))

	let app = await openApp()
	for (const left of [4, 3]) {
		await typePin(app, '13579')
		await app.findByText(`Wrong PIN. ${left} tries left.`)
	}
	app = await openApp()
	for (const left of ['2 tries', '1 try']) {
		await typePin(app, '13579')
		await app.findByText(new RegExp(`${left} left`))
	}
	await typePin(app, '13579')

	await app.findByText(/Too many wrong PINs/)
	expect(app.getByLabelText('Email address')).toBeTruthy()
	expect(keychain.items.has('local-auth')).toBe(false)
	expect(keychain.items.has('tokens')).toBe(false)
	await app.waitFor(() =>
		expect(network.requests).toContain('POST /auth/sign-out')
	)
})

test('a lockout that closing the app cut short is finished at the next start', async () => {
	const { member } = await smallScheme()
	await home(await signInAndSetPin(member))
	const kept = keychain.items.get('local-auth')
	kept.value = JSON.stringify({
		...JSON.parse(kept.value),
		failedAttempts: 5
	})

	const app = await openApp()
	await app.findByLabelText('Email address')
	expect(keychain.items.has('local-auth')).toBe(false)
	expect(keychain.items.has('tokens')).toBe(false)
})

test('a fingerprint unlocks, and gives way to the PIN when cancelled or no longer enrolled', async () => {
	const { member } = await smallScheme()
	sensor.enrolled = true
	let app = await signInAndSetPin(member)
	await app.press('Use fingerprint')
	await home(app)

	await home(await openApp())
	expect(sensor.prompts).toHaveLength(2)
	expect(sensor.prompts[1]).toMatchObject({ disableDeviceFallback: true })

	sensor.accepts = false
	app = await openApp()
	await app.waitFor(() => expect(sensor.prompts).toHaveLength(3))
	expect(app.getByRole('button', { name: 'Use fingerprint' })).toBeTruthy()
	expect(app.queryByText('Riverside Shops')).toBeNull()

	Object.assign(sensor, { enrolled: false, accepts: true })
	app = await openApp()
	await app.findByText('Welcome back')
	expect(app.queryByRole('button', { name: 'Use fingerprint' })).toBeNull()
	await typePin(app, '24680')
	await home(app)
	expect(sensor.prompts).toHaveLength(3)
})

test('with no PIN, Unlock asks for the password, and a wrong one is sent only once', async () => {
	const { member } = await smallScheme()
	let app = await openApp()
	await fillSignIn(app, member)
	await typePin(app, '12345')
	await app.findByText(/not a straight run/)
	await typePin(app, '24680')
	await app.findByText('Enter it again')
	await typePin(app, '24681')
	await app.findByText(/did not match/)
	await app.press('Skip for now')
	await home(app)

	app = await openApp()
	await app.fill('Password', 'not the password')
	await app.press('Unlock')
	await app.findByText('That is not your password.')
	expect(
		network.requests.filter(one => one.includes('confirm-password'))
	).toHaveLength(1)
	await app.fill('Password', member.password)
	await app.press('Unlock')
	await home(app)
})

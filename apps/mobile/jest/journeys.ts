import { type App, appModule, openApp, testServer } from './app'

interface Person {
	email: string
	password: string
}

/** A Coordinator, their scheme and one Member, made through the real routes. */
export async function smallScheme() {
	const { cast } = await testServer()
	const coordinator = await cast.person('Asha Marlow')
	const scheme = await cast.scheme(coordinator, 'Riverside Shops')
	const member = await cast.member(scheme, 'Ben Okoro')
	return { cast, coordinator, scheme, member, params: scheme.params }
}

export async function typePin(app: App, pin: string) {
	await app.findByLabelText('0 of 5 digits entered')
	for (const digit of pin) await app.press(digit)
}

export async function fillSignIn(app: App, { email, password }: Person) {
	await app.fill('Email address', email)
	await app.fill('Password', password)
	await app.press('Sign in')
}

/** Signs in and skips quick login, without going through the screens. */
export async function signIn({ email, password }: Person) {
	await appModule('services/session/session.service').resumeSession()
	await appModule('services/session/entry.service').enterWithPassword({
		email,
		password
	})
	appModule('store/store').store.dispatch(
		appModule('store/session/session.slice').stepFinished('quickLogin')
	)
}

/** The whole app, signed in as this person and showing Home. */
export async function openAppAs(person: Person): Promise<App> {
	const app = await openApp()
	await signIn(person)
	await app.findByRole('link', { name: 'Home' })
	return app
}

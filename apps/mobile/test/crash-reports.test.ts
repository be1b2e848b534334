import { startCrashReports } from '@/services/crash-reports/crash-reports.service'

const NAME = 'Corwin Thistlewood'
const PHOTO = 'file:///cache/suspect-photo.jpg'
const MESSAGE = 'He is by the side door now'

// Everything in Sentry is real but the last step, which hands an event to the phone.
const mockSent = []
jest.mock('@sentry/react-native', () => {
	const real = jest.requireActual('@sentry/react-native')
	const transport = () => ({
		send: async envelope => void mockSent.push(envelope),
		flush: async () => true
	})
	return {
		...real,
		init: options =>
			real.init({
				...options,
				transport,
				enableNative: false,
				enableNativeNagger: false
			})
	}
})

test('Sentry starts only with a DSN, and its events hold no names, photos or messages', async () => {
	const Sentry = require('@sentry/react-native')
	await startCrashReports(undefined)
	expect(Sentry.getClient()).toBeUndefined()

	await startCrashReports('https://key@sentry.example.com/1')
	Sentry.addBreadcrumb({ category: 'touch', message: `Touched ${NAME}` })
	Sentry.addBreadcrumb({
		category: 'xhr',
		data: { url: `/me/gallery?q=${NAME}` }
	})
	Sentry.setUser({ username: NAME })
	Sentry.setContext('screen', { photo: PHOTO })
	Sentry.setTag('entry', NAME)
	Sentry.captureException(
		new TypeError(`Cannot draw ${NAME}`, { cause: new Error(PHOTO) }),
		{
			extra: { text: MESSAGE }
		}
	)
	Sentry.captureException({ [NAME]: MESSAGE })
	Sentry.captureMessage(MESSAGE)
	await Sentry.flush()

	const events = mockSent
		.flatMap(([, items]) => items)
		.filter(([{ type }]) => type === 'event')
	expect(events).toHaveLength(3)
	const thrown = events.flatMap(([, event]) => event.exception.values ?? [])
	expect(
		thrown.find(({ type }) => type === 'TypeError').stacktrace.frames.length
	).toBeGreaterThan(0)
	expect(JSON.stringify(mockSent)).not.toMatch(
		/Corwin|suspect-photo|side door/
	)
	await Sentry.close()
})

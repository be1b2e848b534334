import type * as Library from '@testing-library/react-native'

import type { TestServer } from '../../../e2e/support/test-server.ts'

/** This test file's own real server, started at the first call. */
export async function testServer(): Promise<TestServer> {
	const server = await outside.server()
	process.env.EXPO_PUBLIC_SERVER_URL = server.url
	return server
}

/**
 * A module of the running app. Each start loads every module afresh, so one
 * imported at the top of a test file is not the app's own.
 */
export const appModule = (name: string) => require(`../app/${name}`)

export type App = Awaited<ReturnType<typeof openApp>>

let close: (() => Promise<void>) | undefined

/** Leaves only what the app has stored, as when the system ends it. */
export async function closeApp() {
	await close?.()
	close = undefined
}

async function freshStart() {
	await closeApp()
	await testServer()
	jest.resetModules()
	require('../app/config/zod.config')
}

/** As index.ts does, before anything is drawn. */
function defineTasks() {
	appModule('services/push/background-check.service').defineBackgroundCheck()
}

async function finishWrites() {
	await appModule('store/persistence').flushStore()
	appModule('store/store').store.dispatch({
		type: require('redux-persist').PAUSE
	})
}

/** A cold start of the whole app, or of `screen` alone under the session. */
export async function openApp(screen?: () => React.ComponentType) {
	await freshStart()
	if (!screen) defineTasks()
	const library: typeof Library = require('@testing-library/react-native/pure')
	const { createElement } = require('react')
	require('@testing-library/react-native/matchers')
	library.configure({ asyncUtilTimeout: 20_000 })

	// Compiled now, or a cold cache would use up a query's patience.
	if (!screen)
		for (const route of appModule('navigation/routes').ROUTES)
			await route.load()

	// Replies and frames come when they come, outside any act().
	globalThis.IS_REACT_ACT_ENVIRONMENT = false
	const view = await library.render(
		screen
			? createElement(
					appModule('providers/SessionProvider').SessionProvider,
					null,
					createElement(screen())
				)
			: createElement(require('../App').App)
	)
	close = async () => {
		await view.unmount()
		await finishWrites()
	}

	const { fireEvent, waitFor, act } = library
	return {
		...view,
		fireEvent,
		waitFor,
		act,
		async press(name: string | RegExp, role = 'button') {
			await fireEvent.press(await view.findByRole(role, { name }))
		},
		async fill(label: string, text: string) {
			await fireEvent.changeText(await view.findByLabelText(label), text)
		}
	}
}

/** A cold start of the session and its store, with nothing drawn. */
export async function openSession() {
	await freshStart()
	const stop = appModule('services/session/app-lifecycle.service').runSession(
		appModule('services/socket/web-socket.service').dialServer
	)
	close = async () => {
		stop()
		await finishWrites()
	}
	await appModule('services/session/session.service').resumeSession()
}

/** Loads the app's code and starts nothing, as for a background task. */
export async function openBundle() {
	await freshStart()
	defineTasks()
	close = finishWrites
}

export function untilReadsEnd() {
	return until(() =>
		expect(
			Object.values(appModule('store/store').store.getState().api.queries)
		).not.toContainEqual(expect.objectContaining({ status: 'pending' }))
	)
}

/** Waits until the check stops throwing. */
export async function until(check: () => unknown) {
	for (let tries = 0; ; tries++) {
		try {
			return await check()
		} catch (error) {
			if (tries === 2000) throw error
			await new Promise(resolve => setTimeout(resolve, 10))
		}
	}
}

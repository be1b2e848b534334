import { hardware } from '../hardware'

const app = hardware('app state', () => ({
	state: 'active',
	listeners: new Set<(state: string) => void>()
}))

export function setAppState(state: 'active' | 'inactive' | 'background') {
	app.state = state
	for (const listener of app.listeners) listener(state)
}

const mockAppState = {
	get currentState() {
		return app.state
	},
	addEventListener(event, listener) {
		if (event === 'change') app.listeners.add(listener)
		return { remove: () => app.listeners.delete(listener) }
	}
}

jest.mock('react-native/Libraries/AppState/AppState', () => ({
	__esModule: true,
	default: mockAppState
}))

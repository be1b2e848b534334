import { closeApp } from './app'
import { resetHardware } from './hardware'

afterEach(async () => {
	jest.useRealTimers()
	await closeApp()
	jest.restoreAllMocks()
	resetHardware()
})

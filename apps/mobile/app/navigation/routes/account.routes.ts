import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		Profile: undefined
	}
}

export const accountRoutes = area(() => import('./account.screens'), {
	Profile: { path: 'profile' }
})

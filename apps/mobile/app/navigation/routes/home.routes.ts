import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		Home: undefined
	}
}

export const homeRoutes = area(() => import('./home.screens'), {
	Home: { path: '' }
})

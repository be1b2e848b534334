import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		CreateScheme: undefined
	}
}

export const schemeRoutes = area(() => import('./scheme.screens'), {
	CreateScheme: { path: 'new-scheme', bar: false }
})

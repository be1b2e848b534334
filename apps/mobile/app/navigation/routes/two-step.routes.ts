import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		TwoStep: undefined
	}
}

export const twoStepRoutes = area(() => import('./two-step.screens'), {
	TwoStep: { path: 'profile/two-step', bar: false }
})

import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		Welcome: undefined
		Unlock: undefined
		VerifyEmail: undefined
		QuickLogin: undefined
		EnterCode: { code?: string; proof?: string } | undefined
	}
}

export const entryRoutes = area(() => import('./entry.screens'), {
	Welcome: { path: 'welcome', bar: false, stages: ['signedOut'] },
	Unlock: { path: 'unlock', bar: false, stages: ['locked'] },
	VerifyEmail: {
		path: 'verify-email',
		bar: false,
		stages: ['verifyEmail', 'open']
	},
	QuickLogin: {
		path: 'quick-login',
		bar: false,
		stages: ['quickLogin', 'open']
	},
	EnterCode: {
		path: 'join/:code?',
		bar: false,
		stages: ['signedOut', 'open']
	}
})

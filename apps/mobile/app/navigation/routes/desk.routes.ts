import { area } from '../area'

declare module '../navigation.types' {
	interface ScreenParams {
		NeedsYou: undefined
		AllIncidents: undefined
		Diary: undefined
	}
}

export const deskRoutes = area(() => import('./desk.screens'), {
	NeedsYou: { path: 'needs-you' },
	AllIncidents: { path: 'incidents' },
	Diary: { path: 'diary' }
})

import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		CreateScheme: undefined
		SchemeSettings: InScheme
		SchemeDetails: InScheme
		SchemeRules: InScheme
		RulesForm: InScheme
		RulesAcceptances: InScheme
		Premises: InScheme
		PremisesDetail: InScheme<{ premisesId: string }>
	}
}

export const schemeRoutes = area(() => import('./scheme.screens'), {
	CreateScheme: { path: 'new-scheme', bar: false },
	SchemeSettings: { path: 'schemes/:schemeId/settings' },
	SchemeDetails: { path: 'schemes/:schemeId/details', bar: false },
	SchemeRules: { path: 'schemes/:schemeId/rules', pastBarrier: true },
	RulesForm: { path: 'schemes/:schemeId/rules/edit', bar: false },
	RulesAcceptances: { path: 'schemes/:schemeId/rules/accepted' },
	Premises: { path: 'schemes/:schemeId/premises' },
	PremisesDetail: { path: 'schemes/:schemeId/premises/:premisesId' }
})

import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Organisations: undefined
		Organisation: { organisationId: string }
		Handovers: undefined
		/** With params, an administrator acts for a colleague. */
		HandoverForm: { organisationId: string; leaverId: string } | undefined
		SchemeOrganisations: InScheme
	}
}

export const organisationsRoutes = area(
	() => import('./organisations.screens'),
	{
		Organisations: { path: 'organisations' },
		Organisation: { path: 'organisations/:organisationId' },
		Handovers: { path: 'handovers' },
		HandoverForm: { path: 'handovers/new', bar: false },
		SchemeOrganisations: { path: 'schemes/:schemeId/organisations' }
	}
)

import { area } from '../area'
import type { InScheme } from '../navigation.types'

declare module '../navigation.types' {
	interface ScreenParams {
		Votes: InScheme
		VoteDetail: InScheme<{ voteId: string }>
		VoteForm: InScheme
	}
}

export const votesRoutes = area(() => import('./votes.screens'), {
	Votes: { path: 'schemes/:schemeId/votes' },
	VoteDetail: { path: 'schemes/:schemeId/votes/:voteId' },
	VoteForm: { path: 'schemes/:schemeId/new-vote', bar: false }
})

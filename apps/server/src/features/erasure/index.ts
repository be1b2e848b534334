import type { Feature } from '#access/feature'

import { confirming } from './confirm.ts'
import { downloads } from './download.ts'
import { eraseDueAccounts } from './erase.ts'
import { awaitingViewer } from './queries.ts'
import { trackReclaimed } from './reclaimed.ts'
import {
	cancelWhenReclaimed,
	ownRequest,
	refuseLeavingFounder
} from './request.ts'

export const feature: Feature = {
	endpoints: [...downloads, ...ownRequest, ...confirming],
	reactions: [refuseLeavingFounder, cancelWhenReclaimed, ...trackReclaimed],
	everyMinute: [eraseDueAccounts],
	counts: [{ tile: 'members', waiting: awaitingViewer }]
}

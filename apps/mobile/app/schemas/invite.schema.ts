import { createInvite, inviteToSeveral } from '@crime-watch/contract/invites'

import { futureDay } from './member-edit.schema'

export const severalForm = inviteToSeveral.body.extend({ endsAt: futureDay })

export const inviteForm = createInvite.body.extend({ endsAt: futureDay })

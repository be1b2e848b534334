import { createInvite } from '@crime-watch/contract/invites'

import { futureDay } from './member-edit.schema'

export const inviteForm = createInvite.body.extend({ endsAt: futureDay })

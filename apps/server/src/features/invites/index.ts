import type { Feature } from '#access/feature'

import { createInviteEndpoint } from './create.ts'
import { sendInviteMail } from './mail.ts'
import { redeemInviteEndpoint } from './redeem.ts'

export const feature: Feature = {
	endpoints: [createInviteEndpoint, redeemInviteEndpoint],
	jobs: [sendInviteMail]
}

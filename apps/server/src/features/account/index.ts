import type { Feature } from '#access/feature'

import { devices } from './devices.ts'
import { emailChange } from './email-change.ts'
import { issueResetCode, passwords } from './passwords.ts'
import { profile, profilePhotos } from './profile.ts'
import { holdMemberships } from './reclaim.ts'
import { sendWarning } from './warnings.ts'

export const feature: Feature = {
	endpoints: [...profile, ...passwords, ...emailChange, ...devices],
	attachments: [profilePhotos],
	reactions: [holdMemberships],
	jobs: [issueResetCode, sendWarning]
}

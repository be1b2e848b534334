import type { InviteState } from '@crime-watch/contract/invites'

import type { NoticeTone } from '@/components/ui/Notice'
import type { Wash } from '@/components/ui/wash.data'

interface StateLook {
	tag: Wash
	notice: NoticeTone
	/** Said where the server gives no reason of its own. */
	meaning: string
}

export const STATE_LOOKS: Record<InviteState, StateLook> = {
	waiting: {
		tag: 'quiet',
		notice: 'info',
		meaning: 'The email is on its way. The code works now.'
	},
	sent: {
		tag: 'info',
		notice: 'success',
		meaning: 'The email has gone, and reminders follow by themselves.'
	},
	undelivered: {
		tag: 'danger',
		notice: 'danger',
		meaning: 'Check the address, or share the code instead.'
	},
	not_emailed: {
		tag: 'warning',
		notice: 'warning',
		meaning: 'Share the code instead.'
	},
	joined: {
		tag: 'success',
		notice: 'success',
		meaning: 'They have accepted. Find them in Members.'
	},
	declined: {
		tag: 'quiet',
		notice: 'info',
		meaning: 'They turned it down, and get no reminders.'
	},
	expired: {
		tag: 'warning',
		notice: 'warning',
		meaning: 'Its code no longer works. Resend it to give them a new one.'
	},
	revoked: {
		tag: 'quiet',
		notice: 'info',
		meaning: 'Its code no longer works.'
	}
}

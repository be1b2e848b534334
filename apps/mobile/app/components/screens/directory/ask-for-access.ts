import { askForAccess } from '@crime-watch/contract/directory'
import { ASKING_MESSAGES } from '@crime-watch/contract/joining'
import type { Body } from '@crime-watch/contract/route'

import { toast } from '@/components/ui/toast'

import { callApi } from '@/services/api/call-api.service'
import { counted } from '@/utils/words'

export type AccessRequest = Body<typeof askForAccess>

export const NOTE_FIELD = {
	name: 'note',
	label: 'Why you are asking (optional)',
	hint: 'You would join as an Authority. Coordinators see this with your name, email address and badge.',
	placeholder: 'Licensing officer for the town centre'
} as const

/** Sends an officer's request, and says how many schemes it reached. */
export async function sendAccessRequest(body: AccessRequest): Promise<void> {
	const { items } = await callApi(askForAccess, { body })
	const asked = items.filter(({ outcome }) => outcome === 'asked')
	const full = items.find(({ outcome }) => outcome === 'full')
	const said = `You have asked ${asked.length === 1 ? asked[0]?.name : counted(asked.length, 'scheme')}.`
	if (full) toast.info(`${said} ${full.name}: ${ASKING_MESSAGES.full}`)
	else toast.success(said)
}

import { day } from '@crime-watch/contract/fields'
import { createInvite } from '@crime-watch/contract/invites'
import { londonInstant } from '@crime-watch/contract/london'

/** The form asks for a day, and access ends as that day begins. */
export const inviteForm = createInvite.body.extend({
	endsAt: day.nullable().transform(chosen => chosen && londonInstant(chosen))
})

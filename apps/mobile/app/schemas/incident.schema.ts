import { instantInput } from '@crime-watch/contract/fields'
import {
	IN_THE_FUTURE,
	hasHappened,
	reportIncident
} from '@crime-watch/contract/incidents'

/** A report is queued, so the form cannot leave the future for the server to refuse. */
export const incidentSchema = reportIncident.body.extend({
	occurredAt: instantInput.refine(
		moment => hasHappened(moment, new Date()),
		IN_THE_FUTURE
	)
})

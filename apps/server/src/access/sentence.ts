import { FORMER_MEMBER } from '@crime-watch/contract/people'

import { knownActivities } from './activity.ts'
import type { Actor } from './change.ts'

const UNNAMED: Record<Actor['kind'], string> = {
	user: FORMER_MEMBER,
	visitor: 'A visitor',
	job: 'Crime Watch',
	operator: 'The server’s operator'
}

/** An activity row, with its people's names as they are now. */
export interface NamedActivity {
	action: string
	actorKind: Actor['kind']
	actorName: string | null
	subjectName: string | null
}

export function sayActor({ actorKind, actorName }: NamedActivity): string {
	return actorName ?? UNNAMED[actorKind]
}

export function sayActivity(row: NamedActivity): string {
	// A later release may have retired the action.
	const says = knownActivities().get(row.action)?.says ?? 'made a change'
	const subject = row.subjectName ?? 'someone'
	return `${sayActor(row)} ${says.split('{subject}').join(subject)}`
}

/** A kind of row in the activity log. */
export interface Activity {
	action: string
	targetType: string
	/** Follows the actor's name. `{subject}` is the person to whom it was done. */
	says: string
	/** Shown only to its actor, as chat and ballots are. */
	private?: true
}

export interface ActivityEntry {
	schemeId: string | null
	targetId: string
	subjectId?: string
	/** Ids, roles and dates only: never names, addresses or anything typed. */
	detail?: Record<string, unknown>
}

const known = new Map<string, Activity>()

export function activity(
	action: string,
	targetType: string,
	says: string,
	options?: { private: true }
): Activity {
	if (known.has(action))
		throw new Error(`The activity ${action} is defined twice`)
	const defined = { action, targetType, says, ...options }
	known.set(action, defined)
	return defined
}

export function knownActivities(): ReadonlyMap<string, Activity> {
	return known
}

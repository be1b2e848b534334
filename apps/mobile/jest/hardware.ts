const parts = (globalThis.hardware ??= new Map())

/**
 * One part of the phone, such as its keychain. It keeps its state when the app
 * restarts, and is as new for each test.
 */
export function hardware<State extends object>(
	name: string,
	fresh: () => State
): State {
	if (!parts.has(name)) parts.set(name, { fresh, state: fresh() })
	return parts.get(name).state
}

export function resetHardware() {
	for (const { fresh, state } of parts.values()) Object.assign(state, fresh())
}

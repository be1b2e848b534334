// A browser offers no sensor, so it unlocks with the PIN or the password.
export function enrolledSensor(): Promise<string | null> {
	return Promise.resolve(null)
}

export function passesSensor(): Promise<boolean> {
	return Promise.resolve(false)
}

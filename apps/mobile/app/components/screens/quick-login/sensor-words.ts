export function sharedSensorWarning(sensor: string): string {
	return `Anyone who can unlock this phone with ${sensor} could open your account, so leave it off on a shared phone.`
}

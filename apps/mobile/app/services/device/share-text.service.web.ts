/** Many desktop browsers have no share sheet. */
export async function shareText(message: string): Promise<boolean> {
	if (!('share' in navigator)) return false
	try {
		await navigator.share({ text: message })
		return true
	} catch (error) {
		// Closing the sheet is the person's choice, and no fault.
		return error instanceof DOMException && error.name === 'AbortError'
	}
}

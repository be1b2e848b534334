const WAYS_TO_SAVE = ['contextmenu', 'dragstart']

function refuseOnPictures(event: Event): void {
	if (event.target instanceof HTMLImageElement) event.preventDefault()
}

/** A browser cannot block a screenshot, but it can stop offering to save a picture. */
export async function setCaptureBlocked(blocked: boolean): Promise<void> {
	for (const way of WAYS_TO_SAVE)
		if (blocked) document.addEventListener(way, refuseOnPictures)
		else document.removeEventListener(way, refuseOnPictures)
}

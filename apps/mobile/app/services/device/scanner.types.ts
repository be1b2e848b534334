import type { ComponentType } from 'react'

export interface QrScanner {
	/** Asks to use the camera, and says whether it may. */
	ask: () => Promise<boolean>
	/** Reports a code many times a second while it is in view. */
	Viewfinder: ComponentType<{ onScan: (text: string) => void }>
}

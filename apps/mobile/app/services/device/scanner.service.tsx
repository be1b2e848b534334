import { Camera, CameraView } from 'expo-camera'
import type { ReactNode } from 'react'

import type { QrScanner } from './scanner.types'

const SQUARE = { width: '100%', aspectRatio: 1 } as const

function Viewfinder({ onScan }: { onScan: (text: string) => void }): ReactNode {
	return (
		<CameraView
			style={SQUARE}
			barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
			onBarcodeScanned={({ data }) => onScan(data)}
		/>
	)
}

export const qrScanner: QrScanner | null = {
	ask: async () => (await Camera.requestCameraPermissionsAsync()).granted,
	Viewfinder
}

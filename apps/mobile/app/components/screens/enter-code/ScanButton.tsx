import ScanLine from 'lucide-react-native/icons/scan-line'
import { type ReactNode, useState } from 'react'
import { Linking, View } from 'react-native'

import { readCode } from '@crime-watch/contract/invite-replies'
import { readJoinToken } from '@crime-watch/contract/joining'

import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { qrScanner } from '@/services/device/scanner.service'

type Step = 'closed' | 'refused' | 'looking' | 'notOurs'

/** Draws nothing on a device that cannot scan. */
export function ScanButton({
	onScan
}: {
	onScan: (text: string) => void
}): ReactNode {
	const [step, setStep] = useState<Step>('closed')
	if (!qrScanner) return null
	const { ask, Viewfinder } = qrScanner

	function scanned(text: string): void {
		if (!readCode(text) && !readJoinToken(text)) return setStep('notOurs')
		setStep('closed')
		onScan(text)
	}

	return (
		<>
			<Button
				label='Scan a QR code'
				variant='outline'
				icon={ScanLine}
				onPress={async () =>
					setStep((await ask()) ? 'looking' : 'refused')
				}
			/>
			{step === 'refused' && (
				<Notice
					tone='warning'
					action={{
						label: 'Open settings',
						onPress: () => Linking.openSettings()
					}}
				>
					Crime Watch is not allowed to use the camera. Type the code
					instead, or allow it in your phone’s settings.
				</Notice>
			)}
			<Sheet
				title='Scan an invitation or poster'
				open={step === 'looking' || step === 'notOurs'}
				onClose={() => setStep('closed')}
			>
				<View className='overflow-hidden rounded-lg'>
					<Viewfinder onScan={scanned} />
				</View>
				{step === 'notOurs' ? (
					<Notice tone='warning'>
						That QR code is not from a Crime Watch invitation or
						poster.
					</Notice>
				) : (
					<Notice>Point the camera at the QR code.</Notice>
				)}
			</Sheet>
		</>
	)
}

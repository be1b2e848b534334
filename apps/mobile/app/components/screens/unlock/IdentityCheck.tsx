import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern'
import ScanFace from 'lucide-react-native/icons/scan-face'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'
import { Button } from '@/components/ui/button/Button'
import { PinPad } from '@/components/ui/pin/PinPad'
import { toast } from '@/components/ui/toast'

import { useSession } from '@/hooks/useSession'
import { PIN_TRIES } from '@/schemas/pin.schema'
import { checkPin, checkSensor } from '@/services/session/quick-login.service'

import { PasswordCheck } from './PasswordCheck'

interface Props {
	title: string
	/** The button under the password. */
	action: string
	onPassed: () => void
	children?: ReactNode
}

function wrongPinWarning(triesLeft: number): string | null {
	if (triesLeft >= PIN_TRIES) return null
	return triesLeft > 1
		? `Wrong PIN. ${triesLeft} tries left.`
		: 'Wrong PIN. 1 try left, then you must sign in with your password.'
}

/** Asks the signed-in person for their fingerprint, PIN or password. */
export function IdentityCheck({
	title,
	action,
	onPassed,
	children
}: Props): ReactNode {
	const { user, quickLogin } = useSession()
	const [passwordChosen, setPasswordChosen] = useState(false)
	const byPin = quickLogin.hasPin && !passwordChosen
	const sensor = quickLogin.biometricEnabled ? quickLogin.sensor : null

	function askSensor(): void {
		checkSensor().then(passed => passed && onPassed(), toast.error)
	}

	const askAtOnce = useEffectEvent(askSensor)
	useEffect(() => askAtOnce(), [])

	const sensorKey = sensor
		? {
				label: `Use ${sensor}`,
				icon: sensor === 'fingerprint' ? FingerprintPattern : ScanFace,
				onPress: askSensor
			}
		: undefined

	return (
		<EntryPage
			title={title}
			intro={
				user
					? `Enter the ${byPin ? 'PIN' : 'password'} for ${user.displayName}.`
					: undefined
			}
		>
			{byPin ? (
				<PinPad
					onPin={async pin => (await checkPin(pin)) && onPassed()}
					error={wrongPinWarning(quickLogin.triesLeft)}
					extraKey={sensorKey}
				/>
			) : (
				<>
					<PasswordCheck action={action} onPassed={onPassed} />
					{sensorKey && <Button variant='outline' {...sensorKey} />}
				</>
			)}
			{quickLogin.hasPin && (
				<Button
					variant='quiet'
					label={byPin ? 'Use your password' : 'Use your PIN'}
					onPress={() => setPasswordChosen(byPin)}
				/>
			)}
			{children}
		</EntryPage>
	)
}

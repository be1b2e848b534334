import { type ReactNode, useState } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'
import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'

import { useSession } from '@/hooks/useSession'
import { setBiometricLogin } from '@/services/session/quick-login.service'

import { ChoosePin } from './ChoosePin'
import { sharedSensorWarning } from './sensor-words'

/** Offered once after each sign-in: a PIN, then the sensor if there is one. */
export function FirstSetup(): ReactNode {
	const { quickLogin, finishStep } = useSession()
	const [pinAnswered, setPinAnswered] = useState(false)
	const { sensor } = quickLogin
	const finish = (): void => finishStep('quickLogin')
	const afterPin = (): void => (sensor ? setPinAnswered(true) : finish())

	if (!pinAnswered || !sensor)
		return (
			<ChoosePin
				onSet={afterPin}
				leave={{ label: 'Skip for now', onPress: afterPin }}
			/>
		)

	return (
		<EntryPage
			title={`Unlock with ${sensor}?`}
			intro='It is the quickest way in. You can change this later in your profile.'
		>
			<Notice>{sharedSensorWarning(sensor)}</Notice>
			<Button
				label={`Use ${sensor}`}
				onPress={async () =>
					(await setBiometricLogin(true)) && finish()
				}
			/>
			<Button variant='quiet' label='Not now' onPress={finish} />
		</EntryPage>
	)
}

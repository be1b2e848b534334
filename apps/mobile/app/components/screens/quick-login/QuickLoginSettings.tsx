import KeyRound from 'lucide-react-native/icons/key-round'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactNode, useState } from 'react'

import { Page } from '@/components/layout/Page'
import { IdentityCheck } from '@/components/screens/unlock/IdentityCheck'
import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { SwitchRow } from '@/components/ui/list/SwitchRow'
import { toast } from '@/components/ui/toast'

import { useSession } from '@/hooks/useSession'
import { PIN_TRIES } from '@/schemas/pin.schema'
import {
	removePin,
	setBiometricLogin
} from '@/services/session/quick-login.service'

import { ChoosePin } from './ChoosePin'
import { sharedSensorWarning } from './sensor-words'

export function QuickLoginSettings(): ReactNode {
	const { hasPin, sensor, biometricEnabled } = useSession().quickLogin
	const [view, setView] = useState<'check' | 'choices' | 'pin'>('check')
	const showChoices = (): void => setView('choices')

	function pinSet(): void {
		toast.success('Your PIN is set.')
		showChoices()
	}

	async function remove(): Promise<void> {
		await removePin()
		toast.success('Your PIN has been removed.')
	}

	// Otherwise anyone handed the open app could give themselves a way back in.
	if (view === 'check')
		return (
			<IdentityCheck
				title='Confirm that it is you'
				action='Continue'
				onPassed={showChoices}
			/>
		)

	if (view === 'pin')
		return (
			<ChoosePin
				onSet={pinSet}
				leave={{ label: 'Cancel', onPress: showChoices }}
			/>
		)

	return (
		<Page title='Quick login'>
			<Text tone='quiet'>
				Your PIN never leaves this device. After {PIN_TRIES} wrong tries
				it is wiped, and you sign in with your password.
			</Text>
			<Card rows>
				<Row
					icon={KeyRound}
					title={hasPin ? 'Change PIN' : 'Set a PIN'}
					onPress={() => setView('pin')}
				/>
				{sensor && (
					<SwitchRow
						label={`Unlock with ${sensor}`}
						hint={sharedSensorWarning(sensor)}
						value={biometricEnabled}
						onChange={setBiometricLogin}
					/>
				)}
			</Card>
			{hasPin && (
				<Button
					variant='outline'
					icon={Trash}
					label='Remove PIN'
					onPress={remove}
				/>
			)}
		</Page>
	)
}

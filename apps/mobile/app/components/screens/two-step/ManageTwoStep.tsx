import KeyRound from 'lucide-react-native/icons/key-round'
import ShieldOff from 'lucide-react-native/icons/shield-off'
import { type ReactNode, useState } from 'react'

import {
	RECOVERY_CODES,
	renewRecoveryCodes,
	turnOffTwoStep
} from '@crime-watch/contract/two-step'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useWrite } from '@/hooks/useWrite'

import { BothStepsSheet } from './BothStepsSheet'

interface Props {
	codesLeft: number
	onRenewed: (recoveryCodes: string[]) => void
}

export function ManageTwoStep({ codesLeft, onRenewed }: Props): ReactNode {
	const [renew] = useWrite(renewRecoveryCodes)
	const [turnOff] = useWrite(turnOffTwoStep)
	const [task, setTask] = useState<'renew' | 'turnOff'>()
	const close = (): void => setTask(undefined)

	return (
		<>
			<Notice tone='success' title='Two-step sign-in is on'>
				Signing in needs your password and a code from your
				authenticator app.
			</Notice>
			<Card>
				<Detail
					label='Recovery codes'
					value={`${codesLeft} of ${RECOVERY_CODES.count} left`}
				/>
				{codesLeft <= RECOVERY_CODES.few && (
					<Notice tone='warning'>
						Get new codes now, in case you lose your phone.
					</Notice>
				)}
				<Button
					variant='outline'
					icon={KeyRound}
					label='Get new recovery codes'
					onPress={() => setTask('renew')}
				/>
			</Card>
			<Button
				variant='outline'
				icon={ShieldOff}
				label='Turn off two-step sign-in'
				onPress={() => setTask('turnOff')}
			/>
			<Text variant='small' tone='quiet'>
				Moving to a new phone? Turn it off, then set it up again.
			</Text>
			{task === 'renew' && (
				<BothStepsSheet
					title='New recovery codes'
					consequence='The codes that you have now will stop working.'
					action='Get new codes'
					onSubmit={async body =>
						onRenewed((await renew({ body })).recoveryCodes)
					}
					onClose={close}
				/>
			)}
			{task === 'turnOff' && (
				<BothStepsSheet
					title='Turn off two-step sign-in'
					consequence='Your password alone will sign you in. Any scheme that requires two-step sign-in of you will be shut to you until you turn it on again.'
					action='Turn off'
					destructive
					onSubmit={async body => {
						await turnOff({ body })
						close()
						toast.success('Two-step sign-in has been turned off.')
					}}
					onClose={close}
				/>
			)}
		</>
	)
}

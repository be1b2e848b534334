import { type ReactNode, useState } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'
import { Button, type ButtonProps } from '@/components/ui/button/Button'
import { PinPad } from '@/components/ui/pin/PinPad'

import { PIN_LENGTH, pinSchema } from '@/schemas/pin.schema'
import { setPin } from '@/services/session/quick-login.service'

interface Props {
	onSet: () => void
	/** The way out without setting one. */
	leave: ButtonProps
}

export function ChoosePin({ onSet, leave }: Props): ReactNode {
	const [first, setFirst] = useState<string | null>(null)
	const [error, setError] = useState<string | null>(null)

	function takeFirst(pin: string): void {
		const fault = pinSchema.safeParse(pin).error?.issues[0]?.message
		setError(fault ?? null)
		if (!fault) setFirst(pin)
	}

	async function takeSecond(pin: string): Promise<void> {
		if (pin === first) {
			await setPin(pin)
			return onSet()
		}
		setFirst(null)
		setError('The two PINs did not match. Start again.')
	}

	return (
		<EntryPage
			title={first ? 'Enter it again' : 'Choose a PIN'}
			intro={
				first
					? 'Keep your PIN to yourself, even on a phone that others use.'
					: `${PIN_LENGTH} digits open the app on this device, in place of your password.`
			}
		>
			<PinPad onPin={first ? takeSecond : takeFirst} error={error} />
			<Button variant='quiet' {...leave} />
		</EntryPage>
	)
}

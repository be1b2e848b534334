import { type ReactNode, useState } from 'react'

import {
	type AuthenticatorKey,
	getTwoStep
} from '@crime-watch/contract/two-step'

import { Page } from '@/components/layout/Page'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'

import { AddToApp } from './AddToApp'
import { ManageTwoStep } from './ManageTwoStep'
import { RecoveryCodes } from './RecoveryCodes'
import { StartSetUp } from './StartSetUp'

export function TwoStep(): ReactNode {
	const state = useRead(getTwoStep)
	// Secrets are held here alone, so that they never reach the saved cache.
	const [issued, setIssued] = useState<AuthenticatorKey>()
	const [codes, setCodes] = useState<string[]>()

	function showCodes(fresh: string[]): void {
		setCodes(fresh)
		setIssued(undefined)
	}

	if (codes)
		return (
			<RecoveryCodes codes={codes} onKept={() => setCodes(undefined)} />
		)
	if (issued) return <AddToApp issued={issued} onConfirmed={showCodes} />
	return (
		<Page title='Two-step sign-in'>
			<Loaded read={state}>
				{({ enabled, recoveryCodesLeft }) =>
					enabled ? (
						<ManageTwoStep
							codesLeft={recoveryCodesLeft}
							onRenewed={showCodes}
						/>
					) : (
						<StartSetUp onIssued={setIssued} />
					)
				}
			</Loaded>
		</Page>
	)
}

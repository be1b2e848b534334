import type { ReactNode } from 'react'

import { OWN_TWO_STEP_FIRST, editScheme } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useConfirm } from '@/hooks/useConfirm'
import { useMe } from '@/hooks/useMe'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { ADVISERS_ONLY } from './advisers-only.data'

export function Safeguards(): ReactNode {
	const { schemeId, scheme, whyNot } = useScheme()
	const { twoStepEnabled } = useMe()
	const confirm = useConfirm()
	const [edit, { busy }] = useWrite(editScheme)
	const params = { schemeId }
	const refusal = whyNot('runScheme')

	async function switchAdvisers(advisersOnly: boolean): Promise<void> {
		const agreed =
			!advisersOnly ||
			(await confirm({
				title: 'Make Authorities advisers only?',
				message: ADVISERS_ONLY.why,
				action: 'Turn on'
			}))
		if (agreed) await edit({ params, body: { advisersOnly } })
	}

	async function switchTwoStep(requireTwoStep: boolean): Promise<void> {
		const agreed =
			!requireTwoStep ||
			(await confirm({
				title: 'Require two-step sign-in?',
				message:
					'Any Coordinator or Authority without it is kept out until they turn it on. They will be told.',
				action: 'Require it'
			}))
		if (agreed) await edit({ params, body: { requireTwoStep } })
	}

	return (
		<Section title='Safeguards' hint={refusal ?? undefined}>
			<Card rows>
				<SwitchRow
					label={ADVISERS_ONLY.label}
					hint={ADVISERS_ONLY.hint}
					value={scheme.advisersOnly}
					disabled={busy || !!refusal}
					onChange={switchAdvisers}
				/>
				<SwitchRow
					label='Require two-step sign-in'
					hint='Coordinators and Authorities must sign in with an authenticator app as well as a password.'
					value={scheme.requireTwoStep}
					disabled={busy || !!refusal}
					whyNot={
						refusal || twoStepEnabled || scheme.requireTwoStep
							? null
							: `For Coordinators and Authorities. ${OWN_TWO_STEP_FIRST}`
					}
					onChange={switchTwoStep}
				/>
			</Card>
		</Section>
	)
}

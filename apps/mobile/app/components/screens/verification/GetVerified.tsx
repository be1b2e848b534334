import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'

import {
	type Verification,
	vouchForScheme,
	whyNotVouch
} from '@crime-watch/contract/verification'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Notice } from '@/components/ui/Notice'
import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { callApi } from '@/services/api/call-api.service'

interface Props {
	verification: Verification
}

export function GetVerified({ verification }: Props): ReactNode {
	const { schemeId, scheme, membership } = useScheme()
	const confirm = useConfirm()
	const offline = useNeedsConnection()
	const { withdrawn } = verification

	async function vouch(): Promise<void> {
		const sure = await confirm({
			title: `Vouch for ${scheme.name}?`,
			message:
				'You confirm that it is a real scheme and that you know who runs it. Its members will then read posts sent to all schemes. They and the operator will see your name.',
			action: 'Vouch'
		})
		if (sure) await callApi(vouchForScheme, { params: { schemeId } })
	}

	return (
		<>
			<Notice
				tone='warning'
				title={
					withdrawn ? 'Verification withdrawn' : 'Not verified yet'
				}
			>
				Anyone can start a scheme, so posts to all schemes and the
				directory are only for verified ones. Everything else, links
				included, works now.
			</Notice>
			<Section title='How to get verified'>
				<Card>
					{!withdrawn && (
						<Detail
							label='Ask your police or council contact'
							value='Invite them as an Authority. With a police badge, or as part of a council that the operator has set up, they can vouch for the scheme on this screen.'
						/>
					)}
					<Detail
						label='Ask the operator of this server'
						value={`Give them the scheme’s web address, ${scheme.slug}.`}
					/>
				</Card>
			</Section>
			{membership.role === 'authority' && (
				<Button
					label='Vouch for this scheme'
					icon={ShieldCheck}
					whyNot={
						whyNotVouch(membership.role, verification) ?? offline
					}
					onPress={vouch}
				/>
			)}
		</>
	)
}

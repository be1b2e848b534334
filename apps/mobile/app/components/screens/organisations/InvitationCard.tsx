import type { ReactNode } from 'react'

import {
	answerOrganisationInvitation,
	type listMyOrganisations
} from '@crime-watch/contract/organisations'
import type { Reply } from '@crime-watch/contract/route'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Heading } from '@/components/ui/Heading'
import { PersonName } from '@/components/ui/PersonName'
import { Text } from '@/components/ui/Text'
import { YesOrNo } from '@/components/ui/button/YesOrNo'
import { toast } from '@/components/ui/toast'

import { useWrite } from '@/hooks/useWrite'

import { sayKind } from './describe-organisation'

interface Props {
	invitation: Reply<typeof listMyOrganisations>['invitations'][number]
}

export function InvitationCard({
	invitation: { id, organisation, invitedBy }
}: Props): ReactNode {
	const [send] = useWrite(answerOrganisationInvitation)
	const { name, kind } = organisation

	async function answer(accept: boolean): Promise<void> {
		await send({ params: { invitationId: id }, body: { accept } })
		if (accept) toast.success(`You have joined ${name}.`)
	}

	return (
		<Card>
			<Heading>Join {name}?</Heading>
			<Text variant='small' tone='quiet' className='-mt-2'>
				{sayKind(organisation)}
			</Text>
			<Detail
				label='Invited by'
				value={<PersonName person={invitedBy} />}
			/>
			<Text variant='small'>
				{kind === 'business'
					? 'You can then hold memberships for it.'
					: 'Every membership that you have as an Authority will be held for it.'}{' '}
				Its administrators see which schemes those are, and can hand
				them over or end them. They see nothing inside a scheme, and
				none of your personal memberships.
			</Text>
			<YesOrNo yes='Join' about={name} onAnswer={answer} />
		</Card>
	)
}

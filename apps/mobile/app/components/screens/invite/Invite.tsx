import ListChecks from 'lucide-react-native/icons/list-checks'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { type ReactNode, useState } from 'react'

import type { IssuedInvite } from '@crime-watch/contract/invites'

import { Page } from '@/components/layout/Page'
import { Button } from '@/components/ui/button/Button'

import { useInviter } from '@/hooks/useInviter'
import type { ScreenProps } from '@/navigation/navigation.types'

import { CannotInvite } from './CannotInvite'
import { InviteForm } from './InviteForm'
import { InviteSent } from './InviteSent'

const TITLE = 'Invite someone'

export function Invite({
	navigation,
	route
}: ScreenProps<'Invite'>): ReactNode {
	const { schemeId, premisesId } = route.params
	const { inviter, whyNot, isLoading } = useInviter()
	const [sent, setSent] = useState<IssuedInvite | null>(null)

	if (whyNot)
		return (
			<CannotInvite title={TITLE} whyNot={whyNot} isLoading={isLoading} />
		)
	if (!sent)
		return (
			<InviteForm
				title={TITLE}
				inviter={inviter}
				premisesId={premisesId}
				onSent={setSent}
			/>
		)
	return (
		<Page
			title={TITLE}
			footer={<Button label='Done' onPress={() => navigation.goBack()} />}
		>
			<InviteSent sent={sent} />
			<Button
				label='Invite another'
				variant='outline'
				icon={UserPlus}
				onPress={() => setSent(null)}
			/>
			<Button
				label='See all invitations'
				variant='quiet'
				icon={ListChecks}
				onPress={() => navigation.popTo('Invitations', { schemeId })}
			/>
		</Page>
	)
}

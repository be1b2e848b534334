import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import KeyRound from 'lucide-react-native/icons/key-round'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ReactNode } from 'react'

import {
	type Colleague,
	type Organisation,
	setAdministrator
} from '@crime-watch/contract/organisations'

import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'
import { counted } from '@/utils/words'

import { useDeparture } from './useDeparture'

interface Props {
	organisation: Organisation
	colleague: Colleague
}

export function ColleagueRow({
	organisation,
	colleague: { person, email, admin, schemes }
}: Props): ReactNode {
	const organisationId = organisation.id
	const me = useMe()
	const stack = useStack()
	const [appoint] = useWrite(setAdministrator)
	const depart = useDeparture(organisation)
	return (
		<Row
			avatar={<PersonAvatar person={person} />}
			title={person.displayName}
			badge={person.badge}
			preview={email}
			tags={
				<>
					{admin && <Tag tone='accent' label='Administrator' />}
					<Tag label={counted(schemes.length, 'scheme')} />
				</>
			}
			actions={[
				{
					label: 'Name a successor or cover',
					icon: ArrowRightLeft,
					whyNot:
						schemes.length === 0
							? 'They hold no scheme for you.'
							: null,
					onPress: () =>
						stack.navigate('HandoverForm', {
							organisationId,
							leaverId: person.id
						})
				},
				{
					label: admin
						? 'Stand down as administrator'
						: 'Make an administrator',
					icon: KeyRound,
					onPress: () =>
						appoint({
							params: { organisationId, userId: person.id },
							body: { admin: !admin }
						})
				},
				person.id !== me.id && {
					label: 'Remove as a leaver',
					icon: UserRoundX,
					destructive: true,
					onPress: () => depart(person, schemes)
				}
			]}
		/>
	)
}

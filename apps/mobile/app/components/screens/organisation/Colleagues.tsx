import Mail from 'lucide-react-native/icons/mail'
import UsersRound from 'lucide-react-native/icons/users-round'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, useState } from 'react'

import { sayDay } from '@crime-watch/contract/london'
import {
	type Organisation,
	listColleagues,
	withdrawColleagueInvitation
} from '@crime-watch/contract/organisations'

import { Card } from '@/components/ui/Card'
import { SearchBox } from '@/components/ui/SearchBox'
import { Section } from '@/components/ui/Section'
import { PagedList } from '@/components/ui/list/PagedList'
import { Row } from '@/components/ui/list/Row'

import { useList } from '@/hooks/useList'
import { useWrite } from '@/hooks/useWrite'

import { ColleagueRow } from './ColleagueRow'

interface Props {
	organisation: Organisation
	header: ReactNode
}

export function Colleagues({ organisation, header }: Props): ReactNode {
	const params = { organisationId: organisation.id }
	const [q, setQ] = useState('')
	const list = useList(listColleagues, { params, query: { q } })
	const [withdraw] = useWrite(withdrawColleagueInvitation)
	const invitations = list.page?.invitations ?? []
	return (
		<PagedList
			list={list}
			keyOf={colleague => colleague.person.id}
			header={
				<>
					{header}
					<SearchBox label='Search people' onSearch={setQ} />
				</>
			}
			renderItem={colleague => (
				<ColleagueRow
					organisation={organisation}
					colleague={colleague}
				/>
			)}
			empty={{
				icon: UsersRound,
				title: 'Nobody matches',
				hint: 'Try another name or address.'
			}}
			footer={
				invitations.length > 0 && (
					<Section title='Invited'>
						<Card rows>
							{invitations.map(({ id, email, expiresAt }) => (
								<Row
									key={id}
									icon={Mail}
									title={email}
									preview={`Can join until ${sayDay(expiresAt)}`}
									actions={[
										{
											label: 'Withdraw the invitation',
											icon: X,
											onPress: () =>
												withdraw({
													params: {
														...params,
														invitationId: id
													}
												})
										}
									]}
								/>
							))}
						</Card>
					</Section>
				)
			}
		/>
	)
}

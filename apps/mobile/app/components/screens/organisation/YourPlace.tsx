import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import LogOut from 'lucide-react-native/icons/log-out'
import type { ReactNode } from 'react'

import type { MyOrganisation } from '@crime-watch/contract/organisations'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useStack } from '@/hooks/useStack'

import { useHolding } from '../scheme-organisations/useHolding'
import { useDeparture } from './useDeparture'

export function YourPlace({
	organisation
}: {
	organisation: MyOrganisation
}): ReactNode {
	const { name, kind, memberships } = organisation
	const me = useMe()
	const stack = useStack()
	const depart = useDeparture(organisation)
	const hold = useHolding()
	const held = memberships.filter(one => one.held)
	const personal = memberships.filter(one => !one.held)

	async function leave(): Promise<void> {
		if (
			await depart(
				me,
				held.map(one => one.scheme)
			)
		)
			stack.goBack()
	}

	const rows = (shown: typeof memberships): ReactNode => (
		<Card rows>
			{shown.map(({ id, scheme, role, held: given }) => (
				<Row
					key={id}
					avatar={<Avatar name={scheme.name} />}
					title={scheme.name}
					preview={`${ROLE_LABELS[role]} · ${scheme.town}`}
				>
					{!given && (
						<Button
							variant='outline'
							className='grow'
							label='Hold for work'
							spoken={`Hold for work: ${scheme.name}`}
							onPress={() =>
								hold(
									{ schemeId: scheme.id, membershipId: id },
									organisation
								)
							}
						/>
					)}
				</Row>
			))}
		</Card>
	)

	return (
		<>
			<Card rows>
				<Row
					icon={ArrowRightLeft}
					title='Handovers'
					preview='Name a successor, or arrange cover.'
					onPress={() => stack.navigate('Handovers')}
				/>
			</Card>
			{kind === 'business' && (
				<Text variant='small' tone='quiet'>
					To claim a premises for the business, open its scheme, then
					Members, Premises.
				</Text>
			)}
			<Section
				title={`Held for ${name}`}
				hint='You are in these for work. Its administrators can see that, hand them over, and end them when you leave.'
			>
				{held.length > 0 ? (
					rows(held)
				) : (
					<Text tone='quiet'>
						None of your memberships is held for it.
					</Text>
				)}
			</Section>
			{personal.length > 0 && (
				<Section
					title='Personal'
					hint='Only you can see this list. If you are in one because of this job, hold it for work.'
				>
					{rows(personal)}
				</Section>
			)}
			<Card rows>
				<Row icon={LogOut} title={`Leave ${name}`} onPress={leave} />
			</Card>
		</>
	)
}

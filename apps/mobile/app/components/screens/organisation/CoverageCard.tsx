import type { ReactNode } from 'react'
import { View } from 'react-native'

import { sayEnd } from '@crime-watch/contract/member-rules'
import {
	type CoveredScheme,
	dismissGap
} from '@crime-watch/contract/organisations'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { PersonAvatar } from '@/components/ui/PersonAvatar'
import { PersonName } from '@/components/ui/PersonName'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useWrite } from '@/hooks/useWrite'

interface Props {
	organisationId: string
	scheme: CoveredScheme
}

export function CoverageCard({ organisationId, scheme }: Props): ReactNode {
	const { id, name, town, holders, premises, lastCoordinator } = scheme
	const [dismiss] = useWrite(dismissGap)
	const ends = holders.map(holder => holder.endsAt).sort()
	const emptyFrom = !ends.includes(null) && ends.at(-1)
	return (
		<Card className='gap-2'>
			<View className='gap-0.5'>
				<Text variant='strong'>{name}</Text>
				<Text variant='small' tone='quiet'>
					{town}
					{premises.length > 0 &&
						` · Your premises: ${premises.join('; ')}`}
				</Text>
			</View>
			{holders.map(({ person, endsAt }) => (
				<View key={person.id} className='flex-row items-center gap-2'>
					<PersonAvatar person={person} size='small' />
					<View className='flex-1'>
						<PersonName person={person} variant='label' />
						<Text variant='small' tone='quiet'>
							{person.role && ROLE_LABELS[person.role]}
							{endsAt && ` until ${sayEnd(endsAt)}`}
						</Text>
					</View>
				</View>
			))}
			{!!emptyFrom && (
				<Tag
					tone='warning'
					label={`Nobody from ${sayEnd(emptyFrom)}`}
				/>
			)}
			{lastCoordinator && (
				<Notice tone='warning' title='Needs a new Coordinator'>
					{lastCoordinator.displayName} has left you, but keeps access
					as its last Coordinator until they or the server’s operator
					appoint another.
				</Notice>
			)}
			{holders.length === 0 && (
				<View className='flex-row flex-wrap items-center justify-between gap-2'>
					<Tag tone='danger' label='You have nobody here' />
					{scheme.dismissible && (
						<Button
							variant='quiet'
							label='Dismiss'
							spoken={`Dismiss ${name}`}
							className='-my-2 -mr-3'
							onPress={() =>
								dismiss({
									params: { organisationId, gapId: id }
								})
							}
						/>
					)}
				</View>
			)}
		</Card>
	)
}

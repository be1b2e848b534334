import Plus from 'lucide-react-native/icons/plus'
import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'

import { listPremises } from '@crime-watch/contract/premises'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Heading } from '@/components/ui/Heading'
import { SearchBox } from '@/components/ui/SearchBox'
import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'
import { PagedList } from '@/components/ui/list/PagedList'

import { useList } from '@/hooks/useList'
import { useManagedPremises } from '@/hooks/useManagedPremises'
import { useScheme } from '@/hooks/useScheme'
import type { ScreenProps } from '@/navigation/navigation.types'

import { PremisesForm } from './PremisesForm'
import { PremisesRow } from './PremisesRow'

export function Premises({ navigation }: ScreenProps<'Premises'>): ReactNode {
	const { schemeId, may } = useScheme()
	const [q, setQ] = useState('')
	const [adding, setAdding] = useState(false)
	const list = useList(listPremises, { params: { schemeId }, query: { q } })
	const managed = useManagedPremises().items
	const manager = may('manageMembers')
	const open = (premisesId: string): void =>
		navigation.navigate('PremisesDetail', { schemeId, premisesId })

	return (
		<Page
			title='Premises'
			scroll={false}
			footer={
				manager && (
					<Button
						label='Add premises'
						icon={Plus}
						onPress={() => setAdding(true)}
					/>
				)
			}
		>
			<PagedList
				list={list}
				keyOf={premises => premises.id}
				header={
					<>
						{managed.length > 0 && (
							<>
								<Section title='You manage'>
									<Card rows>
										{managed.map(premises => (
											<PremisesRow
												key={premises.id}
												premises={premises}
												onPress={() =>
													open(premises.id)
												}
											/>
										))}
									</Card>
								</Section>
								<Heading className='pt-2'>All premises</Heading>
							</>
						)}
						<SearchBox
							label='Search by name, street or postcode'
							onSearch={setQ}
						/>
					</>
				}
				empty={
					q
						? {
								icon: Store,
								title: 'No premises match',
								hint: 'Try part of its name.'
							}
						: {
								icon: Store,
								title: 'No premises yet',
								hint: manager
									? 'Add the businesses in your scheme, then attach their staff.'
									: 'A Coordinator can add the businesses in this scheme.'
							}
				}
				renderItem={premises => (
					<PremisesRow
						premises={premises}
						onPress={() => open(premises.id)}
					/>
				)}
			/>
			{adding && (
				<PremisesForm
					onClose={() => setAdding(false)}
					onSaved={({ id }) => open(id)}
				/>
			)}
		</Page>
	)
}

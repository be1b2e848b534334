import Store from 'lucide-react-native/icons/store'
import { type ReactNode, useState } from 'react'

import type { MemberCounts } from '@crime-watch/contract/members'
import { ROLES, ROLE_LABELS, type Role } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Section } from '@/components/ui/Section'
import { Button } from '@/components/ui/button/Button'
import { ChoiceList } from '@/components/ui/list/ChoiceList'
import { Row } from '@/components/ui/list/Row'
import { Sheet } from '@/components/ui/overlay/Sheet'

import { counted } from '@/utils/words'

import { PremisesSheet } from '../premises/PremisesSheet'
import type { Filters } from './useFilters'

interface Props {
	filters: Filters
	counts: MemberCounts | undefined
	onClose: () => void
}

export function FilterSheet({ filters, counts, onClose }: Props): ReactNode {
	const { role, premises, choose } = filters
	const [picking, setPicking] = useState(false)
	const howMany = (count?: number): string | undefined =>
		count === undefined ? undefined : counted(count, 'person', 'people')
	const inAnyRole =
		counts && ROLES.reduce((sum, name) => sum + counts.role[name], 0)

	if (picking)
		return (
			<PremisesSheet
				title='Which premises?'
				onChoose={chosen => choose({ premises: chosen })}
				onClose={() => setPicking(false)}
			/>
		)
	return (
		<Sheet
			title='Filter members'
			onClose={onClose}
			footer={<Button label='Show members' onPress={onClose} />}
		>
			<Section title='Role'>
				<ChoiceList<Role | 'any'>
					label='Role'
					value={role ?? 'any'}
					onChange={chosen =>
						choose({ role: chosen === 'any' ? null : chosen })
					}
					options={[
						{
							value: 'any',
							label: 'Any role',
							hint: howMany(inAnyRole)
						},
						...ROLES.map(value => ({
							value,
							label: ROLE_LABELS[value],
							hint: howMany(counts?.role[value])
						}))
					]}
				/>
			</Section>
			<Section
				title='Premises'
				action={
					premises
						? {
								label: 'Show all',
								onPress: () => choose({ premises: null })
							}
						: undefined
				}
			>
				<Card rows>
					<Row
						icon={Store}
						title={premises?.name ?? 'Any premises'}
						preview={premises && howMany(counts?.listed)}
						onPress={() => setPicking(true)}
					/>
				</Card>
			</Section>
		</Sheet>
	)
}

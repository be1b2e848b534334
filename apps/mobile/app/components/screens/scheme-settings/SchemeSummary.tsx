import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { listForces } from '@crime-watch/contract/forces'
import { sayPlace } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { Section } from '@/components/ui/Section'
import { Text } from '@/components/ui/Text'

import { useRead } from '@/hooks/useRead'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'

export function SchemeSummary(): ReactNode {
	const { schemeId, scheme, may } = useScheme()
	const stack = useStack()
	const force = useRead(listForces).data?.items.find(
		({ id }) => id === scheme.forceArea
	)
	return (
		<Section
			title='Details'
			action={
				may('runScheme')
					? {
							label: 'Edit',
							spoken: 'Edit details',
							icon: Pencil,
							onPress: () =>
								stack.navigate('SchemeDetails', { schemeId })
						}
					: undefined
			}
		>
			<Card>
				<View className='gap-0.5'>
					<Text variant='heading'>{scheme.name}</Text>
					<Text tone='quiet'>{sayPlace(scheme)}</Text>
				</View>
				<View className='flex-row flex-wrap gap-x-8 gap-y-3'>
					<Detail label='Web address' value={scheme.slug} />
					<Detail
						label='Police force area'
						value={scheme.forceArea ? force?.name : 'Not set'}
					/>
				</View>
			</Card>
		</Section>
	)
}

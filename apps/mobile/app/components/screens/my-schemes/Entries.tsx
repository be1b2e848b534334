import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/list/Row'

import { useEntries } from './useEntries'

interface Props {
	/** Only those that go above the schemes, or only those beneath. */
	place?: 'above' | 'beneath'
	onLeave?: () => void
}

export function Entries({ place, onLeave }: Props): ReactNode {
	const entries = useEntries().filter(
		({ leads }) => !place || place === (leads ? 'above' : 'beneath')
	)
	if (entries.length === 0) return null
	return (
		<Card rows>
			{entries.map(({ icon, title, preview, Waiting, open }) => (
				<Row
					key={title}
					icon={icon}
					title={title}
					preview={preview}
					trailing={
						Waiting && (
							<View className='flex-row items-center gap-1'>
								<Waiting />
								<Icon icon={ChevronRight} tone='quiet' />
							</View>
						)
					}
					onPress={() => {
						onLeave?.()
						open()
					}}
				/>
			))}
		</Card>
	)
}

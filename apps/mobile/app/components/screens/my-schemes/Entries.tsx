import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Icon } from '@/components/ui/Icon'
import { Row } from '@/components/ui/list/Row'

import { useEntries } from './useEntries'

export function Entries({ onLeave }: { onLeave?: () => void }): ReactNode {
	const entries = useEntries()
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

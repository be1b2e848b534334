import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'

import type { Premises } from '@crime-watch/contract/premises'

import { Tag } from '@/components/ui/Tag'
import { Row } from '@/components/ui/list/Row'

import { counted } from '@/utils/words'

import { fullAddress } from './describe-premises'

interface Props {
	premises: Premises
	onPress: () => unknown
}

export function PremisesRow({ premises, onPress }: Props): ReactNode {
	const { name, staffCount, mine } = premises
	const staff = staffCount
		? counted(staffCount, 'person', 'people')
		: 'Nobody attached'
	return (
		<Row
			icon={Store}
			title={name}
			preview={[fullAddress(premises), staff].filter(Boolean).join(' · ')}
			tags={
				mine === 'staff' && <Tag tone='accent' label='You work here' />
			}
			onPress={onPress}
		/>
	)
}

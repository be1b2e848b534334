import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import { Card } from '../Card'
import { Button } from '../button/Button'
import { Row } from '../list/Row'
import { FieldFrame } from './FieldFrame'

interface Props {
	label: string
	icon: LucideIcon
	/** The name of what is picked, if anything is. */
	picked?: string
	/** What is shown while nothing is picked, such as “Everyone”. */
	none: string
	onPick: () => void
	onClear: () => void
}

/** A filter whose value is picked in a sheet of its own. */
export function FilterPicker({
	label,
	icon,
	picked,
	none,
	onPick,
	onClear
}: Props): ReactNode {
	return (
		<FieldFrame label={label}>
			<Card rows>
				<Row icon={icon} title={picked ?? none} onPress={onPick} />
				{picked !== undefined && (
					<Button
						label={`Show ${none.toLowerCase()}`}
						variant='quiet'
						onPress={onClear}
					/>
				)}
			</Card>
		</FieldFrame>
	)
}

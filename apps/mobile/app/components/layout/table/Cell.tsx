import type { ReactNode } from 'react'

import { Text } from '@/components/ui/Text'

interface Props {
	text: string
	/** A quieter second line. */
	note?: string | null
	/** For the column that names the row. */
	strong?: boolean
}

export function Cell({ text, note, strong }: Props): ReactNode {
	return (
		<>
			<Text variant={strong ? 'label' : 'small'} numberOfLines={2}>
				{text}
			</Text>
			{!!note && (
				<Text variant='small' tone='quiet' numberOfLines={1}>
					{note}
				</Text>
			)}
		</>
	)
}

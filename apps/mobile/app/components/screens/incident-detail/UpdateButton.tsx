import { type ReactNode, useState } from 'react'

import type { Incident } from '@crime-watch/contract/incidents'

import { Button } from '@/components/ui/button/Button'

import { UpdateSheet } from './UpdateSheet'

export function UpdateButton({ incident }: { incident: Incident }): ReactNode {
	const [open, setOpen] = useState(false)
	return (
		<>
			<Button
				label='Change status or reference'
				onPress={() => setOpen(true)}
			/>
			{open && (
				<UpdateSheet
					incident={incident}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	)
}

import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { type ReactNode, useState } from 'react'

import { ActionCard, type Actions, offered } from '../overlay/ActionCard'
import { IconButton } from './IconButton'

interface Props {
	/** What the actions are about. It heads the card. */
	title: string
	actions: Actions
}

/** For a page's header. A Row has its own. */
export function MoreButton({ title, actions }: Props): ReactNode {
	const [open, setOpen] = useState(false)
	if (offered(actions).length === 0) return null
	return (
		<>
			<IconButton
				icon={EllipsisVertical}
				label={`More for ${title}`}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<ActionCard
					title={title}
					actions={actions}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	)
}

import Crown from 'lucide-react-native/icons/crown'
import { type ReactNode, useState } from 'react'

import type { Membership } from '@crime-watch/contract/membership'

import { Button } from '@/components/ui/button/Button'

import { useScheme } from '@/hooks/useScheme'

import { HandOverSheet, type Successor } from './HandOverSheet'

interface Props {
	member: Successor & Pick<Membership, 'status'>
}

/** Shown only to a Coordinator who is looking at another active member. */
export function HandOverButton({ member }: Props): ReactNode {
	const { may, membership } = useScheme()
	const [open, setOpen] = useState(false)
	if (
		!may('runScheme') ||
		member.id === membership.id ||
		member.status !== 'active'
	)
		return null
	return (
		<>
			<Button
				label='Hand over the Coordinator role'
				variant='outline'
				icon={Crown}
				onPress={() => setOpen(true)}
			/>
			{open && (
				<HandOverSheet
					successor={member}
					onClose={() => setOpen(false)}
				/>
			)}
		</>
	)
}

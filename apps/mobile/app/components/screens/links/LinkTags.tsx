import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactNode } from 'react'

import type { Link } from '@crime-watch/contract/links'

import { Tag } from '@/components/ui/Tag'

import { flowOf } from './describe-link'

const STANDINGS = {
	closed: { tone: 'warning', label: 'Closed' },
	incoming: { tone: 'danger', label: 'Asks to link' },
	outgoing: { tone: 'info', label: 'Awaiting their answer' },
	both: { tone: 'accent', icon: ArrowRightLeft, label: 'Posts go both ways' },
	out: { tone: 'accent', icon: ArrowRight, label: 'You only send' },
	back: { tone: 'accent', icon: ArrowLeft, label: 'You only receive' },
	none: { label: 'Nothing passes' }
} as const

export function LinkTags({ link }: { link: Link }): ReactNode {
	const { status, other, otherClosed, gallery, theirs } = link
	const standing = status === 'active' ? flowOf(link) : status
	return (
		<>
			<Tag {...STANDINGS[otherClosed ? 'closed' : standing]} />
			{status === 'active' && theirs.gallery && (
				<Tag
					tone='info'
					label={
						gallery
							? 'Gallery sharing on'
							: 'Offers gallery sharing'
					}
				/>
			)}
			{other.verified ? (
				<Tag tone='success' icon={BadgeCheck} label='Verified' />
			) : (
				<Tag tone='warning' label='Not verified' />
			)}
		</>
	)
}

import Archive from 'lucide-react-native/icons/archive'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { sayDay } from '@crime-watch/contract/london'
import { sayEnd } from '@crime-watch/contract/member-rules'
import {
	BARRIER_MESSAGES,
	type Barrier
} from '@crime-watch/contract/membership'
import { erasureDue, reopenScheme } from '@crime-watch/contract/schemes'

import { Card } from '@/components/ui/Card'
import { Detail } from '@/components/ui/Detail'
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState'

import { useConfirm } from '@/hooks/useConfirm'
import { useScheme } from '@/hooks/useScheme'
import { useStack } from '@/hooks/useStack'
import { useWrite } from '@/hooks/useWrite'

import { LeaveButton } from '../member-detail/LeaveButton'
import { WhomToAsk } from './WhomToAsk'

/** Stands in for Home's tiles while something keeps the person out of the chosen scheme. */
export function Barred({ barrier }: { barrier: Barrier }): ReactNode {
	const { schemeId, scheme, membership, may } = useScheme()
	const stack = useStack()
	const confirm = useConfirm()
	const [reopen] = useWrite(reopenScheme)
	const { suspendedUntil, statusReason } = membership

	async function askThenReopen(): Promise<void> {
		const agreed = await confirm({
			title: `Reopen ${scheme.name}?`,
			message: 'Its members get their access back and are told.',
			action: 'Reopen'
		})
		if (agreed) await reopen({ params: { schemeId } })
	}

	function explanation(): EmptyStateProps {
		switch (barrier) {
			case 'agreement':
				return {
					icon: ScrollText,
					title: 'Rules to accept',
					hint: 'Members agree to this scheme’s rules before they see what is shared. Until you do, you will get none of its alerts.',
					action: {
						label: 'Read the rules',
						onPress: () =>
							stack.navigate('SchemeRules', { schemeId })
					}
				}
			case 'two_step':
				return {
					icon: ShieldCheck,
					title: 'Two-step sign-in needed',
					hint: 'This scheme requires it of Coordinators and Authorities. You will need an authenticator app.',
					action: {
						label: 'Set up two-step sign-in',
						onPress: () => stack.navigate('TwoStep')
					}
				}
			case 'suspended':
				return {
					icon: CirclePause,
					title: 'Your membership is suspended',
					hint: suspendedUntil
						? `Your access returns by itself on ${sayEnd(suspendedUntil)}.`
						: 'It stays suspended until a manager of the scheme lifts it.'
				}
			case 'closed':
				return {
					icon: Archive,
					title: 'This scheme is closed',
					hint: `Everything in it will be erased after ${sayDay(erasureDue(scheme.closedAt ?? scheme.createdAt))}, unless a Coordinator reopens it.`,
					action: may('runScheme')
						? { label: 'Reopen the scheme', onPress: askThenReopen }
						: undefined
				}
			default:
				return { icon: LockKeyhole, title: BARRIER_MESSAGES[barrier] }
		}
	}

	const suspended = barrier === 'suspended'
	return (
		<View className='w-full max-w-column gap-3 self-center'>
			<EmptyState {...explanation()} />
			{suspended && !!statusReason && (
				<Card>
					<Detail label='Reason given' value={statusReason} />
				</Card>
			)}
			{(suspended || (barrier === 'closed' && !may('runScheme'))) && (
				<WhomToAsk />
			)}
			{barrier !== 'closed' && <LeaveButton />}
		</View>
	)
}

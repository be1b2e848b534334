import Bell from 'lucide-react-native/icons/bell'
import BellOff from 'lucide-react-native/icons/bell-off'
import Star from 'lucide-react-native/icons/star'
import type { ReactNode } from 'react'

import type { Barrier } from '@crime-watch/contract/membership'
import { type MyScheme, arrangeScheme } from '@crime-watch/contract/my-schemes'

import { Count } from '@/components/ui/Count'
import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Row } from '@/components/ui/list/Row'
import type { Actions } from '@/components/ui/overlay/ActionCard'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { callApi } from '@/services/api/call-api.service'
import { callsFrom } from '@/utils/waiting'
import { sayWhen } from '@/utils/words'

import { describeScheme, describeWaiting } from './describe-scheme'
import { TYPE_ICONS } from './type-icons.data'

const BARRIER_LABELS: Record<Barrier, string> = {
	removed: 'Removed',
	ended: 'Access ended',
	suspended: 'Suspended',
	closed: 'Closed',
	two_step: 'Needs two-step sign-in',
	agreement: 'Rules to accept'
}

function choices(
	{ scheme, favourite, muted }: MyScheme,
	whyNot: string | null
): Actions {
	const params = { schemeId: scheme.id }
	return [
		{
			label: favourite ? 'Remove from favourites' : 'Add to favourites',
			icon: Star,
			whyNot,
			onPress: () =>
				callApi(arrangeScheme, {
					params,
					body: { favourite: !favourite }
				})
		},
		{
			label: muted ? 'Unmute' : 'Mute all but urgent posts',
			icon: muted ? Bell : BellOff,
			whyNot,
			onPress: () =>
				callApi(arrangeScheme, { params, body: { muted: !muted } })
		}
	]
}

interface Props {
	mine: MyScheme
	current: boolean
	brief?: boolean
	onPress: () => void
}

export function SchemeRow({ mine, current, brief, onPress }: Props): ReactNode {
	const { scheme, membership, barrier, urgent } = mine
	const offline = useNeedsConnection()
	const waiting = describeWaiting(mine)
	const calls = callsFrom(mine)
	const tags = [
		waiting && (
			<Text key='waiting' variant='small' className='w-full'>
				{waiting}
			</Text>
		),
		current && <Tag key='current' tone='accent' label='Current' />,
		urgent > 0 && (
			<Tag key='urgent' tone='danger' label={`${urgent} urgent`} />
		),
		barrier && (
			<Tag key='barrier' tone='warning' label={BARRIER_LABELS[barrier]} />
		),
		mine.favourite && <Tag key='favourite' icon={Star} label='Favourite' />,
		mine.muted && <Tag key='muted' icon={BellOff} label='Muted' />,
		membership.endsAt && (
			<Tag key='ends' label={`Until ${sayWhen(membership.endsAt)}`} />
		)
	].filter(Boolean)
	return (
		<Row
			icon={TYPE_ICONS[scheme.type]}
			title={scheme.name}
			preview={describeScheme(mine)}
			tags={tags.length > 0 && tags}
			trailing={calls > 0 && <Count count={calls} />}
			actions={brief ? undefined : choices(mine, offline)}
			onPress={onPress}
		/>
	)
}

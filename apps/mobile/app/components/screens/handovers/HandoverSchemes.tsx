import { type ReactNode, useState } from 'react'
import { View } from 'react-native'

import type { Handover } from '@crime-watch/contract/handovers'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

import { Tag } from '@/components/ui/Tag'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { STATE_TAGS } from './states.data'

const SHOWN_AT_FIRST = 4
const STATE_ORDER = Object.keys(STATE_TAGS)

export function HandoverSchemes({
	handover
}: {
	handover: Handover
}): ReactNode {
	// Holds the id, so that a recycled card starts short.
	const [wholeFor, setWholeFor] = useState<string | null>(null)
	const whole = wholeFor === handover.id
	const schemes = [...handover.schemes].sort(
		(a, b) => STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state)
	)
	const shown = whole ? schemes : schemes.slice(0, SHOWN_AT_FIRST)
	return (
		<>
			{shown.map(({ id, scheme, role, state, leaverStays }) => (
				<View key={id} className='gap-0.5 border-t border-rule pt-3'>
					<Text className='font-medium'>{scheme.name}</Text>
					<View className='flex-row flex-wrap items-center justify-between gap-1'>
						<Text variant='small' tone='quiet'>
							{ROLE_LABELS[role]}
						</Text>
						{!(handover.mayAnswer && state === 'offered') && (
							<Tag {...STATE_TAGS[state]} />
						)}
					</View>
					{leaverStays && (
						<Text variant='small' tone='quiet'>
							{handover.leaver.displayName} is its last
							Coordinator, so stays until a successor is approved.
						</Text>
					)}
				</View>
			))}
			{schemes.length > SHOWN_AT_FIRST && (
				<Button
					variant='quiet'
					className='border-t border-rule pt-1'
					label={
						whole
							? 'Show fewer'
							: `Show all ${schemes.length} schemes`
					}
					onPress={() => setWholeFor(whole ? null : handover.id)}
				/>
			)}
		</>
	)
}

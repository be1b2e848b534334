import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { TileCounts } from '@crime-watch/contract/my-schemes'

import { Count } from '@/components/ui/Count'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'

import { useDesk } from '@/hooks/useDesk'
import { cn } from '@/utils/cn'

import type { TileEntry } from './tiles.data'

interface Props {
	tile: TileEntry
	counts: TileCounts
	onPress: () => void
}

export function Tile({ tile, counts, onPress }: Props): ReactNode {
	const desk = useDesk()
	const count = tile.counts ? counts[tile.counts.key] : 0
	const waiting = count > 0 ? `${count} ${tile.counts?.as}` : null
	const tone = waiting ? 'onAlarm' : 'ink'
	return (
		<Pressable
			role='button'
			testID={`tile-${tile.name}`}
			onPress={onPress}
			className={cn(
				'min-h-28 grow justify-between gap-2 rounded-lg px-3.5 py-3 active:opacity-80 web:hover:brightness-95 lg:min-h-40 lg:p-gutter',
				waiting ? 'bg-alarm' : 'bg-tile'
			)}
		>
			<View aria-hidden className='flex-row items-start justify-between'>
				<Icon icon={tile.icon} size={desk ? 48 : 34} tone={tone} />
				<Count count={count} inverse />
			</View>
			<View>
				<Text variant='heading' tone={tone} className='leading-snug'>
					{tile.name}
				</Text>
				<Text
					variant='small'
					className={waiting ? 'text-on-alarm' : 'text-ink/75'}
				>
					{waiting ?? tile.hint}
				</Text>
			</View>
		</Pressable>
	)
}

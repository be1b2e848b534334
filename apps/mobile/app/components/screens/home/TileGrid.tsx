import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { MyScheme } from '@crime-watch/contract/my-schemes'

import { useLargeText } from '@/hooks/useLargeText'
import { useStack } from '@/hooks/useStack'

import { Tile } from './Tile'
import { TILES } from './tiles.data'

export function TileGrid({ mine }: { mine: MyScheme }): ReactNode {
	const stack = useStack()
	const stacked = useLargeText()
	return (
		<View className='-m-[5px] flex-row flex-wrap'>
			{TILES.map(tile => (
				// A browser reports no text scale, so there a label's own width wraps the grid.
				<View
					key={tile.name}
					className={
						stacked
							? 'w-full p-[5px]'
							: 'grow basis-1/2 p-[5px] md:basis-1/5 web:min-w-min'
					}
				>
					<Tile
						tile={tile}
						counts={mine.counts}
						onPress={() =>
							stack.navigate(tile.name, {
								schemeId: mine.scheme.id
							})
						}
					/>
				</View>
			))}
		</View>
	)
}

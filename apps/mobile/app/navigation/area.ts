import type { ComponentType } from 'react'

import type { ScreenName, ScreenOptions, ScreenProps } from './navigation.types'

type AnyScreen = ComponentType<ScreenProps<ScreenName>>

export interface ScreenRoute extends Required<ScreenOptions> {
	name: ScreenName
	load: () => Promise<void>
	/** The screen, once its area has loaded. */
	loaded: () => AnyScreen | undefined
}

type Screens<Names extends ScreenName> = {
	[Name in Names]: ComponentType<ScreenProps<Name>>
}

/** The routes of one area, whose screens load together as one web chunk. */
export function area<Names extends ScreenName>(
	importScreens: () => Promise<Screens<NoInfer<Names>>>,
	table: Record<Names, ScreenOptions>
): ScreenRoute[] {
	let screens: Screens<Names> | undefined
	async function load(): Promise<void> {
		screens = await importScreens()
	}
	return (Object.keys(table) as Names[]).map(name => ({
		name,
		bar: true,
		stages: ['open'],
		pastBarrier: false,
		...table[name],
		load,
		loaded: () => screens?.[name] as AnyScreen | undefined
	}))
}

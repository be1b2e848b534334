import type {
	NativeStackNavigationProp,
	NativeStackScreenProps
} from '@react-navigation/native-stack'

/** Every screen's params. Each file under routes/ adds its own. */
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams
export type StackParams = { [Name in ScreenName]: ScreenParams[Name] }

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
	StackParams,
	Name
> & { navigation: OpensByName }
export type Stack = NativeStackNavigationProp<StackParams> & OpensByName

/** For menus. TypeScript matches a union of names to their params only up to 25. */
interface OpensByName {
	navigate(
		name: {
			[Name in ScreenName]: InScheme extends ScreenParams[Name]
				? Name
				: never
		}[ScreenName],
		params: InScheme
	): void
}

/** A scheme's screens carry its id, so that no reply or draft can cross schemes. */
export type InScheme<More = unknown> = { schemeId: string } & More

/** A screen with the params that it needs. */
export type Target = {
	[Name in ScreenName]: undefined extends ScreenParams[Name]
		? { name: Name; params?: ScreenParams[Name] }
		: { name: Name; params: ScreenParams[Name] }
}[ScreenName]

/** The session's status, with setup split into its steps. */
export type Stage =
	'signedOut' | 'locked' | 'verifyEmail' | 'quickLogin' | 'open'

export interface ScreenOptions {
	/** The address under /app. `:name` marks a param; the rest go in the query. */
	path: string
	/** False for forms and conversations, which hide the bottom bar. */
	bar?: boolean
	/** When the screen exists. Left out, only once the app is open. */
	stages?: readonly Stage[]
	/** Opens even while a barrier keeps the person out of the scheme. */
	pastBarrier?: boolean
}

import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Link2 from 'lucide-react-native/icons/link-2'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import Store from 'lucide-react-native/icons/store'

import type { Ability } from '@crime-watch/contract/policy'
import type { Scheme } from '@crime-watch/contract/schemes'

import type {
	InScheme,
	ScreenName,
	ScreenParams
} from '@/navigation/navigation.types'
import type { Glyph } from '@/types/icon.types'
import { counted } from '@/utils/words'

/** The screens that need only a scheme to open. */
export type SchemeScreen = {
	[Name in ScreenName]: InScheme extends ScreenParams[Name] ? Name : never
}[ScreenName]

export interface SettingsRow {
	screen: SchemeScreen
	icon: Glyph
	title: string
	preview: string | ((scheme: Scheme) => string)
	/** Left out, every member sees the row. */
	needs?: Ability
}

/** The groups of rows in Scheme settings that lead to other screens. */
export const SETTINGS_GROUPS: Record<string, SettingsRow[]> = {
	Membership: [
		{
			screen: 'SchemeRules',
			icon: ScrollText,
			title: 'Scheme rules',
			preview: 'What members agree to before they see anything.'
		},
		{
			screen: 'Premises',
			icon: Store,
			title: 'Premises',
			preview: 'The businesses in the scheme, and who works at each.'
		}
	],
	'Other schemes': [
		{
			screen: 'Verification',
			icon: BadgeCheck,
			title: 'Verification and directory',
			preview: ({ verified }) =>
				verified
					? 'Verified. Choose whether people can find this scheme.'
					: 'Not verified yet. See how to get verified.'
		},
		{
			screen: 'Links',
			icon: Link2,
			title: 'Linked schemes',
			preview: ({ linkedSchemeIds: { length } }) =>
				length > 0
					? `Linked with ${counted(length, 'scheme')}.`
					: 'Share posts with a neighbouring scheme.'
		}
	]
}

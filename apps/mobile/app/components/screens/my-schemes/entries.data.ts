import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left'
import Building2 from 'lucide-react-native/icons/building-2'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Compass from 'lucide-react-native/icons/compass'
import Inbox from 'lucide-react-native/icons/inbox'
import Plus from 'lucide-react-native/icons/plus'
import Siren from 'lucide-react-native/icons/siren'
import Ticket from 'lucide-react-native/icons/ticket'
import UserPlus from 'lucide-react-native/icons/user-plus'
import UserRoundSearch from 'lucide-react-native/icons/user-round-search'
import type { ComponentType } from 'react'

import type { ScreenName, ScreenParams } from '@/navigation/navigation.types'
import type { Glyph } from '@/types/icon.types'

import { NeedsCount } from '../desk/NeedsCount'
import { OffersWaiting } from '../handovers/OffersWaiting'
import { InvitationsWaiting } from '../organisations/InvitationsWaiting'

export interface Entry {
	screen: {
		[Name in ScreenName]: undefined extends ScreenParams[Name]
			? Name
			: never
	}[ScreenName]
	icon: Glyph
	title: string
	preview: string
	/** Hides it from someone in fewer schemes than this. */
	fromSchemes?: number
	/** Goes above the schemes, where the rest go beneath. */
	leads?: true
	/** Draws how many things wait there. */
	Waiting?: ComponentType
}

/** The screens that belong to no one scheme. */
export const ENTRIES: Entry[] = [
	{
		screen: 'NeedsYou',
		icon: Inbox,
		title: 'Needs you',
		preview: 'All that waits on you, in one list.',
		fromSchemes: 2,
		leads: true,
		Waiting: NeedsCount
	},
	{
		screen: 'AllIncidents',
		icon: Siren,
		title: 'All incidents',
		preview: 'Filter and update them across your schemes.',
		fromSchemes: 1
	},
	{
		screen: 'GallerySearch',
		icon: UserRoundSearch,
		title: 'Search galleries',
		preview: 'Look for a name or an alias in all your schemes.',
		fromSchemes: 1
	},
	{
		screen: 'Diary',
		icon: CalendarDays,
		title: 'Diary',
		preview: 'Every meeting to come, with clashes marked.',
		fromSchemes: 2
	},
	{
		screen: 'AreaReport',
		icon: ChartColumn,
		title: 'Area report',
		preview: 'Charts of your schemes, and a page to hand over.',
		fromSchemes: 1
	},
	{
		screen: 'InviteToSeveral',
		icon: UserPlus,
		title: 'Invite to several schemes',
		preview: 'One person, with one email.',
		fromSchemes: 2
	},
	{
		screen: 'EnterCode',
		icon: Ticket,
		title: 'Enter a code',
		preview: 'Join a scheme that has invited you.'
	},
	{
		screen: 'Directory',
		icon: Compass,
		title: 'Directory',
		preview: 'Find a scheme near you, and ask to join.'
	},
	{
		screen: 'CreateScheme',
		icon: Plus,
		title: 'Create a scheme',
		preview: 'Start a pub, shop, town or hotel watch.'
	},
	{
		screen: 'Organisations',
		icon: Building2,
		title: 'Organisations',
		preview: 'Your badge, and your force, council or business.',
		Waiting: InvitationsWaiting
	},
	{
		screen: 'Handovers',
		icon: ArrowRightLeft,
		title: 'Handovers',
		preview: 'Name a successor, or arrange cover.',
		Waiting: OffersWaiting
	}
]

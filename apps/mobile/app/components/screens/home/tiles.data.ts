import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Globe from 'lucide-react-native/icons/globe'
import Megaphone from 'lucide-react-native/icons/megaphone'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Siren from 'lucide-react-native/icons/siren'
import SquareUserRound from 'lucide-react-native/icons/square-user-round'
import UsersRound from 'lucide-react-native/icons/users-round'
import Vote from 'lucide-react-native/icons/vote'

import type { CountedTile } from '@crime-watch/contract/my-schemes'

import type { ScreenName } from '@/navigation/navigation.types'
import type { Glyph } from '@/types/icon.types'

export interface TileEntry {
	/** The screen that it opens, and its label. */
	name: ScreenName
	icon: Glyph
	hint: string
	/** Which count turns it red, and the words that follow the number. */
	counts?: { key: CountedTile; as: string }
}

export const TILES = [
	{
		name: 'Noticeboard',
		icon: Megaphone,
		hint: 'News and alerts',
		counts: { key: 'noticeboard', as: 'unread' }
	},
	{
		name: 'Chat',
		icon: MessagesSquare,
		hint: 'Direct and group',
		counts: { key: 'chat', as: 'unread' }
	},
	{
		name: 'Gallery',
		icon: SquareUserRound,
		hint: 'Who to look out for',
		counts: { key: 'gallery', as: 'to approve' }
	},
	{ name: 'Incidents', icon: Siren, hint: 'Report and follow' },
	{
		name: 'Meetings',
		icon: CalendarDays,
		hint: 'Dates and agendas',
		counts: { key: 'meetings', as: 'to answer' }
	},
	{
		name: 'Votes',
		icon: Vote,
		hint: 'Have your say',
		counts: { key: 'votes', as: 'to vote on' }
	},
	{ name: 'Files', icon: FolderOpen, hint: 'Shared documents' },
	{
		name: 'Members',
		icon: UsersRound,
		hint: 'Who belongs',
		counts: { key: 'members', as: 'waiting' }
	},
	{ name: 'Reports', icon: ChartColumn, hint: 'Activity and totals' },
	{ name: 'Homepage', icon: Globe, hint: 'Your public page' }
] as const satisfies readonly TileEntry[]

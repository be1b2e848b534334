import CalendarDays from 'lucide-react-native/icons/calendar-days'
import ChartColumn from 'lucide-react-native/icons/chart-column'
import Inbox from 'lucide-react-native/icons/inbox'
import Siren from 'lucide-react-native/icons/siren'
import UserRoundSearch from 'lucide-react-native/icons/user-round-search'

/** The views across schemes: in the bar at a desk, and on Home on a phone, by their `short` names. */
export const VIEWS = [
	{ name: 'NeedsYou', label: 'Needs you', short: 'Needs you', icon: Inbox },
	{
		name: 'AllIncidents',
		label: 'All incidents',
		short: 'Incidents',
		icon: Siren
	},
	{
		name: 'GallerySearch',
		label: 'Search galleries',
		short: 'Search',
		icon: UserRoundSearch
	},
	{ name: 'Diary', label: 'Diary', short: 'Diary', icon: CalendarDays },
	{
		name: 'AreaReport',
		label: 'Area report',
		short: 'Report',
		icon: ChartColumn
	}
] as const

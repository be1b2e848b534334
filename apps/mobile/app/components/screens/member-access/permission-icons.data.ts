import CalendarDays from 'lucide-react-native/icons/calendar-days'
import FolderUp from 'lucide-react-native/icons/folder-up'
import Images from 'lucide-react-native/icons/images'
import Siren from 'lucide-react-native/icons/siren'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import UsersRound from 'lucide-react-native/icons/users-round'
import Vote from 'lucide-react-native/icons/vote'

import type { Permission } from '@crime-watch/contract/roles'

import type { Glyph } from '@/types/icon.types'

export const PERMISSION_ICONS: Record<Permission, Glyph> = {
	post_urgent: Siren,
	gallery_edit: Images,
	incident_manage: TriangleAlert,
	meeting_manage: CalendarDays,
	vote_create: Vote,
	member_manage: UsersRound,
	files_upload: FolderUp
}

import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CirclePause from 'lucide-react-native/icons/circle-pause'
import KeyRound from 'lucide-react-native/icons/key-round'
import Tags from 'lucide-react-native/icons/tags'
import UserRoundCog from 'lucide-react-native/icons/user-round-cog'
import UserRoundX from 'lucide-react-native/icons/user-round-x'
import type { ComponentType } from 'react'

import type { Terms } from '@crime-watch/contract/member-rules'

import type { Action } from '@/components/ui/overlay/ActionCard'

import { EndDateSheet } from './EndDateSheet'
import { PermissionsSheet } from './PermissionsSheet'
import { PresetSheet } from './PresetSheet'
import { RemoveSheet } from './RemoveSheet'
import { RoleSheet } from './RoleSheet'
import { SuspendSheet } from './SuspendSheet'
import type { EditSheetProps } from './edit.types'

interface Edit extends Omit<Action, 'onPress'> {
	Form: ComponentType<EditSheetProps>
	/** A change of this kind, to ask the policy about before the sheet opens. */
	sample: Partial<Terms>
}

export const EDITS = {
	role: {
		label: 'Change role',
		icon: UserRoundCog,
		Form: RoleSheet,
		sample: { role: 'authority' }
	},
	preset: {
		label: 'Apply a preset',
		icon: Tags,
		Form: PresetSheet,
		sample: {}
	},
	permissions: {
		label: 'Give or take permissions',
		icon: KeyRound,
		Form: PermissionsSheet,
		sample: {}
	},
	endDate: {
		label: 'Set an end date',
		icon: CalendarClock,
		Form: EndDateSheet,
		sample: {}
	},
	suspend: {
		label: 'Suspend with a reason or an end',
		icon: CirclePause,
		Form: SuspendSheet,
		sample: {}
	},
	remove: {
		label: 'Remove from the scheme',
		icon: UserRoundX,
		destructive: true,
		Form: RemoveSheet,
		sample: { status: 'removed' }
	}
} satisfies Record<string, Edit>

export type EditKind = keyof typeof EDITS

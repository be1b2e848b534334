import BedDouble from 'lucide-react-native/icons/bed-double'
import Beer from 'lucide-react-native/icons/beer'
import Building from 'lucide-react-native/icons/building'
import Shield from 'lucide-react-native/icons/shield'
import Store from 'lucide-react-native/icons/store'

import type { SchemeType } from '@crime-watch/contract/schemes'

import type { Glyph } from '@/types/icon.types'

export const TYPE_ICONS: Record<SchemeType, Glyph> = {
	pub: Beer,
	shop: Store,
	town: Building,
	hotel: BedDouble,
	other: Shield
}

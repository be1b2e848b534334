import Building2 from 'lucide-react-native/icons/building-2'
import Landmark from 'lucide-react-native/icons/landmark'
import Shield from 'lucide-react-native/icons/shield'

import {
	ORGANISATION_KINDS,
	type Organisation
} from '@crime-watch/contract/organisations'

import type { Glyph } from '@/types/icon.types'

export const ORGANISATION_ICONS: Record<Organisation['kind'], Glyph> = {
	force: Shield,
	council: Landmark,
	business: Building2
}

/** Anyone can give a business any name, so this always goes with it. */
export function sayKind({ kind, domain }: Organisation): string {
	return kind === 'business'
		? `Business, ${domain ?? 'no proved domain'}`
		: ORGANISATION_KINDS[kind]
}

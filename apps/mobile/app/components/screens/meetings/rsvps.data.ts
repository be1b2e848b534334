import Check from 'lucide-react-native/icons/check'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import X from 'lucide-react-native/icons/x'

import type { Rsvp } from '@crime-watch/contract/meetings'

import type { Wash } from '@/components/ui/wash.data'

import type { Glyph } from '@/types/icon.types'

interface Look {
	/** As it answers "Are you going?". */
	answer: string
	label: string
	icon: Glyph
	tone: Wash
}

export const RSVPS: Record<Rsvp, Look> = {
	yes: { answer: 'Yes', label: 'Going', icon: Check, tone: 'success' },
	maybe: {
		answer: 'Maybe',
		label: 'Maybe',
		icon: CircleQuestionMark,
		tone: 'warning'
	},
	no: { answer: 'No', label: 'Not going', icon: X, tone: 'quiet' }
}

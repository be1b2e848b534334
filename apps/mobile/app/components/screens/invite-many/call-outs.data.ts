import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Eye from 'lucide-react-native/icons/eye'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'

import { counted } from '@/utils/words'

export const sayPeople = (count: number): string =>
	counted(count, 'person', 'people')

export const sayPowers = (count: number): string =>
	`${sayPeople(count)} will be Coordinator or Authority`

/** The rows to look at before sending, each by its filter. */
export const CALL_OUTS = [
	{
		filter: 'invalid',
		icon: CircleAlert,
		tone: 'danger',
		say: (count: number) => `${counted(count, 'row')} to fix or leave out`
	},
	{ filter: 'raised', icon: ShieldAlert, tone: 'warning', say: sayPowers },
	{
		filter: 'remarked',
		icon: Eye,
		tone: 'warning',
		say: (count: number) => `${counted(count, 'row')} worth a look`
	}
] as const

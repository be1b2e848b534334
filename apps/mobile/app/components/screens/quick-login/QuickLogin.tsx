import { type ReactNode, useState } from 'react'

import { useSession } from '@/hooks/useSession'

import { FirstSetup } from './FirstSetup'
import { QuickLoginSettings } from './QuickLoginSettings'

export function QuickLogin(): ReactNode {
	// Read once: the screen is still leaving when the status moves on.
	const [first] = useState(useSession().status === 'setup')
	return first ? <FirstSetup /> : <QuickLoginSettings />
}

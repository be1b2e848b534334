import { useContext } from 'react'

import { type Look, LookContext } from '@/config/theme.config'

/** The current theme's values, for what a class name cannot colour. */
export function useLook(): Look {
	return useContext(LookContext)
}

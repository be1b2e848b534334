import type { ReactNode } from 'react'

import { ChoiceList } from '@/components/ui/list/ChoiceList'

import { usePreferences } from '@/hooks/usePreferences'
import { optionsFrom } from '@/utils/options'

const THEMES = optionsFrom({
	system: 'Same as this device',
	light: 'Light',
	dark: 'Dark'
})

export function AppearanceTab(): ReactNode {
	const { theme, setTheme } = usePreferences()
	return (
		<ChoiceList
			label='Theme'
			options={THEMES}
			value={theme}
			onChange={setTheme}
		/>
	)
}

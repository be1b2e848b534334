import {
	type Preferences,
	type ThemeChoice,
	preferencesChanged
} from '@/store/preferences/preferences.slice'
import { store } from '@/store/store'

import { useStoreValue } from './useStoreValue'

function setTheme(theme: ThemeChoice): void {
	store.dispatch(preferencesChanged({ theme }))
}

export function usePreferences(): Preferences & { setTheme: typeof setTheme } {
	return { ...useStoreValue(state => state.preferences), setTheme }
}

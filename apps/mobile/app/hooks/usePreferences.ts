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

const SETTERS = { setTheme }

export function usePreferences(): Preferences & typeof SETTERS {
	return { ...useStoreValue(state => state.preferences), ...SETTERS }
}

import {
	type Preferences,
	type SchemeGrouping,
	type ThemeChoice,
	preferencesChanged
} from '@/store/preferences/preferences.slice'
import { store } from '@/store/store'

import { useStoreValue } from './useStoreValue'

function setTheme(theme: ThemeChoice): void {
	store.dispatch(preferencesChanged({ theme }))
}

function setSchemeGrouping(schemeGrouping: SchemeGrouping): void {
	store.dispatch(preferencesChanged({ schemeGrouping }))
}

const SETTERS = { setTheme, setSchemeGrouping }

export function usePreferences(): Preferences & typeof SETTERS {
	return { ...useStoreValue(state => state.preferences), ...SETTERS }
}

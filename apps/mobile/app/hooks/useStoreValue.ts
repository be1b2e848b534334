import { useSelector } from 'react-redux'

import type { AppState } from '@/store/store'

export const useStoreValue = useSelector.withTypes<AppState>()

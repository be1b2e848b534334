import type { User } from '@crime-watch/contract/people'

import { useLastKnown } from './useLastKnown'
import { useStoreValue } from './useStoreValue'

/** The signed-in person. Where there may be none, use `useSession().user`. */
export function useMe(): User {
	const user = useLastKnown(useStoreValue(state => state.session.user))
	if (!user) throw new Error('useMe needs someone to be signed in.')
	return user
}

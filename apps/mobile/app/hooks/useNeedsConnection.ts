import { useOnline } from '@/hooks/useOnline'

/** Why something that cannot be queued is off for now, or null while online. */
export function useNeedsConnection(): string | null {
	return useOnline() ? null : 'This needs a connection.'
}

import { useStoreValue } from './useStoreValue'

/** False with no network, or while the server is not answering. */
export function useOnline(): boolean {
	return useStoreValue(
		({ connection }) => connection.network && connection.server
	)
}

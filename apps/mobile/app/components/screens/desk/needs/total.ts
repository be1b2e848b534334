import type { NeedKind } from '@crime-watch/contract/needs'

export function totalOf(counts: Record<NeedKind, number>): number {
	return Object.values(counts).reduce((sum, count) => sum + count, 0)
}

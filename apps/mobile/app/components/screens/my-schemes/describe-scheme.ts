import type { MyScheme } from '@crime-watch/contract/my-schemes'
import { ROLE_LABELS } from '@crime-watch/contract/roles'

/** "Coordinator · Eastmere" */
export function describeScheme({ scheme, membership }: MyScheme): string {
	return `${ROLE_LABELS[membership.role]} · ${scheme.town}`
}

import {
	type Organisation,
	type SchemeLabel,
	removeColleague
} from '@crime-watch/contract/organisations'
import type { Person } from '@crime-watch/contract/people'

import { toast } from '@/components/ui/toast'

import { useConfirm } from '@/hooks/useConfirm'
import { useMe } from '@/hooks/useMe'
import { useWrite } from '@/hooks/useWrite'
import { counted } from '@/utils/words'

const NAMES_SHOWN = 5

function saySchemes(schemes: SchemeLabel[]): string {
	const names = schemes
		.slice(0, NAMES_SHOWN)
		.map(scheme => scheme.name)
		.join(', ')
	return schemes.length > NAMES_SHOWN
		? `${names} and ${schemes.length - NAMES_SHOWN} more`
		: names
}

/** Asks, then takes someone out of the organisation and the schemes held for it. Resolves to whether it did. */
export function useDeparture({
	id: organisationId,
	name
}: Organisation): (leaver: Person, held: SchemeLabel[]) => Promise<boolean> {
	const me = useMe()
	const confirm = useConfirm()
	const [remove] = useWrite(removeColleague)

	return async (leaver, held) => {
		const own = leaver.id === me.id
		const sure = await confirm({
			title: own ? `Leave ${name}?` : `Remove ${leaver.displayName}?`,
			message:
				held.length > 0
					? `Access to ${saySchemes(held)} ends at once, and each scheme is told. Name any successor first. Personal memberships stay as they are.`
					: 'No scheme is held for the organisation, so no access ends.',
			action: own ? 'Leave' : 'Remove',
			destructive: true
		})
		if (!sure) return false
		const { ended, needCoordinator } = await remove({
			params: { organisationId, userId: leaver.id }
		})
		const done = `Access has ended in ${counted(ended.length, 'scheme')}.`
		if (needCoordinator.length === 0) toast.success(done)
		else
			toast.info(
				`${done} A new Coordinator is needed first in ${saySchemes(needCoordinator)}.`
			)
		return true
	}
}

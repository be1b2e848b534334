import { setHolding } from '@crime-watch/contract/holdings'
import type { Organisation } from '@crime-watch/contract/organisations'
import type { Params } from '@crime-watch/contract/route'

import { useConfirm } from '@/hooks/useConfirm'
import { useWrite } from '@/hooks/useWrite'

/** Holds a membership for an organisation, after saying what that allows. Null makes it personal. */
export function useHolding(): (
	params: Params<typeof setHolding>,
	organisation: Organisation | null
) => Promise<void> {
	const confirm = useConfirm()
	const [save] = useWrite(setHolding)
	return async (params, organisation) => {
		const sure = await confirm(
			organisation
				? {
						title: `Hold it for ${organisation.name}?`,
						message:
							'Its administrators will see this membership, and can hand it over or end it. Only the scheme’s Coordinator can undo this.',
						action: 'Hold it'
					}
				: {
						title: 'Make it personal?',
						message:
							'The organisation will no longer see this membership, and it will not end when they leave their job.',
						action: 'Make it personal'
					}
		)
		if (sure)
			await save({
				params,
				body: { organisationId: organisation?.id ?? null }
			})
	}
}

import { type ReactNode, useEffect } from 'react'

import { isUnsettled } from '@crime-watch/contract/invite-follow-up'
import type { Invite } from '@crime-watch/contract/invites'
import { JOINING_LIMITS } from '@crime-watch/contract/joining'

import { TickRow } from '@/components/ui/list/TickRow'

import type { List } from '@/hooks/useList'

interface Props {
	list: List<Invite>
	ticked: string[]
	onChange: (ticked: string[]) => void
}

export function ChooseAll({ list, ticked, onChange }: Props): ReactNode {
	const { items, error, loadMore } = list
	const ids = items
		.filter(invite => isUnsettled(invite) && !invite.whyNotChange)
		.map(invite => invite.id)

	// "All" should not stop at the first page, as far as one print run goes.
	useEffect(() => {
		if (!error && items.length < JOINING_LIMITS.slips) loadMore()
	})

	if (ids.length === 0) return null
	const elsewhere = ticked.filter(id => !ids.includes(id))
	return (
		<TickRow
			label={`Choose all ${ids.length} shown`}
			checked={ids.every(id => ticked.includes(id))}
			onChange={all => onChange(all ? [...elsewhere, ...ids] : elsewhere)}
		/>
	)
}

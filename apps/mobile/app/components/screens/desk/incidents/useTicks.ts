import { useState } from 'react'

import { DESK_LIMITS } from '@crime-watch/contract/desk'
import type { Incident } from '@crime-watch/contract/incidents'

import { useOpenSchemes } from '@/hooks/useOpenSchemes'
import { standingIn } from '@/hooks/useOptionalScheme'
import { toggled } from '@/utils/options'

interface Tick {
	checked: boolean
	onChange: (checked: boolean) => void
	whyNot: string | null
}

interface Ticks {
	/** Only those still listed, so that nothing out of sight is changed. */
	chosen: Incident[]
	mayTick: boolean
	one: (incident: Incident) => Tick
	all: Tick & { label: string }
	clear: () => void
}

const MOST = DESK_LIMITS.incidentsAtOnce

export function useTicks(listed: Incident[]): Ticks {
	const [ticked, setTicked] = useState<string[]>([])
	const refusals = new Map(
		useOpenSchemes().map(mine => [
			mine.scheme.id,
			standingIn(mine).whyNot('manageIncidents')
		])
	)
	const allowed = listed.filter(
		({ schemeId }) => refusals.get(schemeId) === null
	)
	const chosen = allowed.filter(({ id }) => ticked.includes(id))
	const ids = chosen.map(({ id }) => id)
	const batch = allowed.slice(0, MOST).map(({ id }) => id)

	return {
		chosen,
		mayTick: allowed.length > 0,
		one({ id, schemeId }) {
			const checked = ids.includes(id)
			const full = !checked && ids.length >= MOST
			return {
				checked,
				onChange: () => setTicked(toggled(ids, id)),
				whyNot:
					refusals.get(schemeId) ??
					(full ? `You can change ${MOST} at a time.` : null)
			}
		},
		all: {
			label:
				allowed.length > MOST
					? `Choose the first ${MOST}`
					: `Choose all ${batch.length} shown`,
			checked: ids.length === batch.length,
			onChange: all => setTicked(all ? batch : []),
			whyNot: null
		},
		clear: () => setTicked([])
	}
}

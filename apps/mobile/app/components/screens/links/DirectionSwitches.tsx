import type { ReactNode } from 'react'

import { type Link, directLink } from '@crime-watch/contract/links'

import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { DIRECTIONS, type Direction, OPPOSITE } from './directions.data'

/** This scheme's side of a link. Before it is accepted, the choices cost nothing to change. */
export function DirectionSwitches({ link }: { link: Link }): ReactNode {
	const { may } = useScheme()
	const confirm = useConfirm()
	const offline = useNeedsConnection()
	const [direct, { busy }] = useWrite(directLink)

	async function turn(direction: Direction, on: boolean): Promise<void> {
		const { question, warning } = DIRECTIONS[direction]
		const agreed =
			on ||
			link.status !== 'active' ||
			(await confirm({
				title: `${question} ${link.other.name}?`,
				message: warning,
				action: 'Stop',
				destructive: true
			}))
		if (agreed)
			await direct({
				params: { schemeId: link.schemeId, linkId: link.id },
				body: { [direction]: on }
			})
	}

	return (Object.keys(DIRECTIONS) as Direction[]).map(direction => {
		const { label, hint, blocked } = DIRECTIONS[direction]
		return (
			<SwitchRow
				key={direction}
				label={label}
				hint={link.theirs[OPPOSITE[direction]] ? hint : blocked}
				value={link[direction]}
				disabled={busy || !!offline || !may('runScheme')}
				onChange={on => turn(direction, on)}
			/>
		)
	})
}

import type { ReactNode } from 'react'
import { View } from 'react-native'

import { setIncidentStatuses } from '@crime-watch/contract/desk'
import {
	type IncidentStatus,
	incidentStatus
} from '@crime-watch/contract/incidents'

import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useWrite } from '@/hooks/useWrite'
import { counted } from '@/utils/words'

const MOVES = {
	open: { verb: 'Reopen', done: 'reopened' },
	reviewing: { verb: 'Review', done: 'marked as being reviewed' },
	closed: { verb: 'Close', done: 'closed' }
}

interface Props {
	incidents: readonly { id: string; status: IncidentStatus }[]
	/** Follows each verb for screen readers. */
	about: string
	/** Puts the number on each button, to tell them from one incident's own. */
	bulk?: boolean
	onDone?: () => void
}

/** A button for each status that would change any of these incidents. */
export function StatusButtons({
	incidents,
	about,
	bulk,
	onDone
}: Props): ReactNode {
	const [send] = useWrite(setIncidentStatuses)
	const offline = useNeedsConnection()

	async function move(status: IncidentStatus): Promise<void> {
		const ids = incidents.map(incident => incident.id)
		const { done, refused } = await send({ body: { ids, status } })
		const outcome = `${counted(done, 'incident')} ${MOVES[status].done}.`
		onDone?.()
		if (refused[0])
			throw new Error(
				`${outcome} ${refused.length} could not be changed. ${refused[0].reason}`
			)
		toast.success(outcome)
	}

	return (
		<View className='flex-row flex-wrap gap-2'>
			{incidentStatus.options
				.filter(status => incidents.some(one => one.status !== status))
				.map(status => (
					<Button
						key={status}
						label={
							bulk
								? `${MOVES[status].verb} ${incidents.length}`
								: MOVES[status].verb
						}
						spoken={`${MOVES[status].verb} ${about}`}
						variant='outline'
						className='grow'
						disabled={!!offline}
						onPress={() => move(status)}
					/>
				))}
		</View>
	)
}

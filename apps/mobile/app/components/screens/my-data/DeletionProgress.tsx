import type { ReactNode } from 'react'

import {
	type DeletionState,
	cancelDeletion,
	deletionDue
} from '@crime-watch/contract/erasure'
import { sayDay } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Tag } from '@/components/ui/Tag'
import { Button } from '@/components/ui/button/Button'
import { Row } from '@/components/ui/list/Row'
import { toast } from '@/components/ui/toast'

import { useWrite } from '@/hooks/useWrite'

interface Props {
	requestedAt: string
	schemes: DeletionState['schemes']
}

export function DeletionProgress({ requestedAt, schemes }: Props): ReactNode {
	const [cancel] = useWrite(cancelDeletion)

	async function keep(): Promise<void> {
		await cancel()
		toast.success('Your account will not be deleted.')
	}

	return (
		<>
			<Notice tone='warning' title='You have asked for deletion'>
				{`Your account is erased as soon as every scheme has confirmed, or on ${sayDay(deletionDue(requestedAt))} at the latest.`}
			</Notice>
			<Card rows>
				{schemes.map(({ id, name, confirmedAt }) => (
					<Row
						key={id}
						title={name}
						tags={
							confirmedAt ? (
								<Tag tone='success' label='Confirmed' />
							) : (
								<Tag
									tone='warning'
									label='Waiting for a Coordinator'
								/>
							)
						}
					/>
				))}
			</Card>
			<Button label='Keep my account' onPress={keep} />
		</>
	)
}

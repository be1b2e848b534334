import { type ReactNode, useState } from 'react'

import { isOfficial } from '@crime-watch/contract/people'

import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'

import { useMe } from '@/hooks/useMe'

import { AskUnlisted } from './AskUnlisted'

/** What to do about a scheme that is not in the directory. */
export function Unlisted(): ReactNode {
	const { badge } = useMe()
	const [asking, setAsking] = useState(false)
	if (!isOfficial(badge))
		return (
			<Text variant='small' tone='quiet' className='text-center'>
				If your scheme is not here, ask its Coordinator for an
				invitation. Police and council officers can ask for access once
				they have verified a work email address.
			</Text>
		)
	return (
		<>
			<Button
				label='Ask an unlisted scheme'
				variant='outline'
				onPress={() => setAsking(true)}
			/>
			{asking && <AskUnlisted onClose={() => setAsking(false)} />}
		</>
	)
}

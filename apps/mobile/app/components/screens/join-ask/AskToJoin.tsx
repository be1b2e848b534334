import type { ReactNode } from 'react'

import { previewJoinLink } from '@crime-watch/contract/joining'
import { sayPlace } from '@crime-watch/contract/schemes'

import { EntryPage } from '@/components/layout/EntryPage'
import { Loaded } from '@/components/ui/Loaded'

import { useRead } from '@/hooks/useRead'
import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.types'

import { AccountStep } from './AccountStep'
import { RequestStep } from './RequestStep'

export function AskToJoin({ route }: ScreenProps<'AskToJoin'>): ReactNode {
	const { token } = route.params
	const Step = useSession().status === 'open' ? RequestStep : AccountStep
	const read = useRead(previewJoinLink, { params: { token } })
	const scheme = read.data
	return (
		<EntryPage
			title={`Join ${scheme?.name ?? 'a scheme'}`}
			intro={scheme && sayPlace(scheme)}
		>
			<Loaded read={read}>
				{() => <Step key={token} token={token} />}
			</Loaded>
		</EntryPage>
	)
}

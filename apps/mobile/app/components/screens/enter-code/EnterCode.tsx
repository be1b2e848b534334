import type { ReactNode } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'
import { useDraft } from '@/components/screens/welcome/useDraft'

import { useSession } from '@/hooks/useSession'
import type { ScreenProps } from '@/navigation/navigation.types'

import { MemberForm } from './MemberForm'
import { NewcomerForm } from './NewcomerForm'

export function EnterCode({
	route,
	navigation
}: ScreenProps<'EnterCode'>): ReactNode {
	const { code = '', proof } = route.params ?? {}
	const { status, user } = useSession()
	const drafting = useDraft(code)

	return status === 'open' ? (
		<EntryPage
			title='Join a scheme'
			intro={`You will join as ${user?.displayName}.`}
		>
			<MemberForm key={code} code={code} proof={proof} />
		</EntryPage>
	) : (
		<EntryPage
			title='Join a scheme'
			intro='Set up your account, and you are in.'
		>
			<NewcomerForm
				{...drafting}
				proof={proof}
				onSignIn={() => navigation.popTo('Welcome')}
			/>
		</EntryPage>
	)
}

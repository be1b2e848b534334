import { type ReactNode, useState } from 'react'

import { EntryPage } from '@/components/layout/EntryPage'
import { JoinByCode } from '@/components/screens/enter-code/JoinByCode'
import { Notice } from '@/components/ui/Notice'
import { Tabs } from '@/components/ui/Tabs'

import { useSession } from '@/hooks/useSession'
import type { Ending } from '@/store/session/session.slice'
import { optionsFrom } from '@/utils/options'

import { SignInForm } from './SignInForm'
import { SignUpForm } from './SignUpForm'
import { useDraft } from './useDraft'

const MODES = {
	signIn: 'Sign in',
	signUp: 'Create account',
	code: 'Enter a code'
}
const TABS = optionsFrom(MODES)

const ENDINGS: Partial<Record<Ending, string>> = {
	pinLockout:
		'Too many wrong PINs, so your PIN has been wiped. Sign in with your password.',
	lapsed: 'You have been signed out on this device. Sign in again to carry on.'
}

export function Welcome(): ReactNode {
	const { ending } = useSession()
	const [mode, setMode] = useState<keyof typeof MODES>('signIn')
	const drafting = useDraft()
	const explanation = ending && ENDINGS[ending]

	return (
		<EntryPage
			title='Crime Watch'
			intro='Local businesses and police, keeping each other safe.'
		>
			<Tabs options={TABS} value={mode} onChange={setMode} />
			{mode === 'signIn' && explanation && (
				<Notice tone='warning'>{explanation}</Notice>
			)}
			{mode === 'signIn' && <SignInForm {...drafting} />}
			{mode === 'signUp' && <SignUpForm {...drafting} />}
			{mode === 'code' && <JoinByCode {...drafting} />}
		</EntryPage>
	)
}

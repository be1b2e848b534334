import { type ReactNode, useEffect, useState } from 'react'

import { SignInForm } from '@/components/screens/welcome/SignInForm'
import { SignUpForm } from '@/components/screens/welcome/SignUpForm'
import { useDraft } from '@/components/screens/welcome/useDraft'
import { Tabs } from '@/components/ui/Tabs'
import { Text } from '@/components/ui/Text'

import { openLater } from '@/navigation/open-screen'
import { optionsFrom } from '@/utils/options'

const FORMS = { signUp: SignUpForm, signIn: SignInForm }
const TABS = optionsFrom({ signUp: 'I am new', signIn: 'I have an account' })

/** Makes an account or signs in, then comes back to the request. */
export function AccountStep({ token }: { token: string }): ReactNode {
	const [mode, setMode] = useState<keyof typeof FORMS>('signUp')
	const drafting = useDraft()
	const Form = FORMS[mode]

	useEffect(() => {
		openLater({ name: 'AskToJoin', params: { token } })
	}, [token])

	return (
		<>
			<Tabs options={TABS} value={mode} onChange={setMode} />
			<Text tone='quiet'>
				First say who you are. Then name your premises and send your
				request.
			</Text>
			<Form {...drafting} />
		</>
	)
}

import type { ReactNode } from 'react'

import type {
	CodePreview,
	HeldCode
} from '@crime-watch/contract/invite-replies'

import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

import { useMe } from '@/hooks/useMe'
import { useSignOut } from '@/hooks/useSignOut'
import { useStack } from '@/hooks/useStack'
import { openLater } from '@/navigation/open-screen'
import { enterWithCode } from '@/services/session/entry.service'
import { store } from '@/store/store'

interface Props {
	held: HeldCode
	preview: CodePreview
}

/** Joins with the account that is signed in, or offers a switch if it is not the one invited. */
export function AsMember({ held: { code, proof }, preview }: Props): ReactNode {
	const { email } = useMe()
	const stack = useStack()
	const signOut = useSignOut()

	async function join(): Promise<void> {
		await enterWithCode({ code })
		toast.success(`You have joined ${preview.schemeName}.`)
		stack.popToTop()
	}

	async function switchAccount(): Promise<void> {
		openLater({ name: 'EnterCode', params: { code, proof } })
		await signOut()
		if (store.getState().session.status === 'open') openLater(null)
	}

	if (preview.addressMatches)
		return <Button label='Join scheme' onPress={join} />
	return (
		<>
			<Notice tone='warning' title='This is for another address'>
				It was sent to {preview.invitee?.email ?? preview.emailHint},
				and you are signed in as {email}. The code has not been used.
			</Notice>
			<Button label='Switch account' onPress={switchAccount} />
		</>
	)
}

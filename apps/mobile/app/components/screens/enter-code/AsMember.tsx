import type { ReactNode } from 'react'

import type {
	CodePreview,
	HeldCode,
	Invitation
} from '@crime-watch/contract/invite-replies'

import { Notice } from '@/components/ui/Notice'
import { Button } from '@/components/ui/button/Button'

import { useMe } from '@/hooks/useMe'
import { useSignOut } from '@/hooks/useSignOut'
import { useStack } from '@/hooks/useStack'
import { openLater } from '@/navigation/open-screen'
import { enterWithCode } from '@/services/session/entry.service'
import { store } from '@/store/store'

import { joinLabel, sayJoined } from './say-joined'

interface Props {
	held: HeldCode
	preview: CodePreview
	/** The same email's other invitations, to accept with it. */
	also: Invitation[]
}

/** Joins with the account that is signed in, or offers a switch if it is not the one invited. */
export function AsMember({
	held: { code, proof },
	preview,
	also
}: Props): ReactNode {
	const { email } = useMe()
	const stack = useStack()
	const signOut = useSignOut()

	async function join(): Promise<void> {
		const alsoIds = also.map(({ id }) => id)
		sayJoined(
			[preview, ...also],
			await enterWithCode({ code, proof, alsoIds })
		)
		stack.popToTop()
	}

	async function switchAccount(): Promise<void> {
		openLater({ name: 'EnterCode', params: { code, proof } })
		await signOut()
		if (store.getState().session.status === 'open') openLater(null)
	}

	if (preview.addressMatches)
		return <Button label={joinLabel(also.length + 1)} onPress={join} />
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

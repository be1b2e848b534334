import type { ReactNode } from 'react'

import { type Link, directLink } from '@crime-watch/contract/links'

import { SwitchRow } from '@/components/ui/list/SwitchRow'

import { useConfirm } from '@/hooks/useConfirm'
import { useNeedsConnection } from '@/hooks/useNeedsConnection'
import { useScheme } from '@/hooks/useScheme'
import { useWrite } from '@/hooks/useWrite'

import { flowOf } from './describe-link'

const SHARING = {
	both: 'Approvers in either scheme can share one entry at a time.',
	out: 'Your approvers can share entries. Theirs cannot reach you.',
	back: 'Their approvers can share entries. Yours cannot reach them.',
	none: 'Nothing passes while sending and receiving are off.'
}

function sayState(link: Link): string {
	const { gallery, theirs } = link
	if (!gallery)
		return theirs.gallery
			? 'They have switched this on. Nothing is shared until you do too.'
			: 'Off until a Coordinator of each scheme switches it on.'
	return theirs.gallery
		? SHARING[flowOf(link)]
		: 'Waiting for their Coordinator to switch it on.'
}

export function GallerySwitch({ link }: { link: Link }): ReactNode {
	const { may } = useScheme()
	const confirm = useConfirm()
	const offline = useNeedsConnection()
	const [direct, { busy }] = useWrite(directLink)
	const { name, verified } = link.other

	async function turn(gallery: boolean): Promise<void> {
		const agreed = await confirm(
			gallery
				? {
						title: `Allow gallery sharing with ${name}?`,
						message: `Each entry that an approver shares is seen by all of the other scheme’s members. Have a written sharing agreement with them first.${verified ? '' : ' That scheme is not verified, so be sure of who runs it.'}`,
						action: 'Allow'
					}
				: {
						title: `Stop gallery sharing with ${name}?`,
						message:
							'Every entry shared either way is withdrawn. Switching back on will not bring them back.',
						action: 'Stop',
						destructive: true
					}
		)
		if (agreed)
			await direct({
				params: { schemeId: link.schemeId, linkId: link.id },
				body: { gallery }
			})
	}

	return (
		<SwitchRow
			label='Share gallery entries'
			hint={sayState(link)}
			value={link.gallery}
			disabled={busy || !!offline || !may('runScheme')}
			onChange={turn}
		/>
	)
}

import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'

import type { IssuedInvite } from '@crime-watch/contract/invites'
import { sayDay } from '@crime-watch/contract/london'
import { aRole } from '@crime-watch/contract/roles'

import { Card } from '@/components/ui/Card'
import { Notice } from '@/components/ui/Notice'
import { Text } from '@/components/ui/Text'
import { Button } from '@/components/ui/button/Button'
import { toast } from '@/components/ui/toast'

export function InviteSent({ invite }: { invite: IssuedInvite }): ReactNode {
	async function copy(): Promise<void> {
		if (await setStringAsync(invite.code)) toast.success('Code copied.')
		else toast.error('The code could not be copied. Select it instead.')
	}

	return (
		<>
			{invite.state === 'waiting' ? (
				<Notice tone='success' title='Invitation sent'>
					{invite.email} is invited as {aRole(invite.role)}.
				</Notice>
			) : (
				<Notice tone='warning' title='Share this code yourself'>
					No email has gone to {invite.email}.
				</Notice>
			)}
			<Card className='items-center py-6'>
				<Text variant='label' tone='quiet'>
					Their invite code
				</Text>
				<Text
					testID='invite-code'
					variant='display'
					selectable
					maxFontSizeMultiplier={1.4}
					className='tracking-widest'
				>
					{invite.code}
				</Text>
				<Text variant='small' tone='quiet' className='text-center'>
					Works once, until {sayDay(invite.expiresAt)}
				</Text>
				<Button
					label='Copy code'
					variant='quiet'
					icon={Copy}
					onPress={copy}
				/>
			</Card>
		</>
	)
}

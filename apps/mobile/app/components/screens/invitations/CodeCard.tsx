import type { ReactNode } from 'react'
import { View } from 'react-native'

import { type Invite, sayCode } from '@crime-watch/contract/invites'
import { sayDay } from '@crime-watch/contract/london'

import { Card } from '@/components/ui/Card'
import { QrCode } from '@/components/ui/QrCode'
import { Text } from '@/components/ui/Text'
import { CopyButtons } from '@/components/ui/button/CopyButtons'

import { useScheme } from '@/hooks/useScheme'

/** Draws nothing unless the code works and is the viewer's to see. */
export function CodeCard({ invite }: { invite: Invite }): ReactNode {
	const { scheme } = useScheme()
	const { code, link, email, expiresAt } = invite
	if (!code || !link) return null
	const lastDay = sayDay(expiresAt)
	const message = `You are invited to join ${scheme.name} on Crime Watch. Open ${link} or enter the code ${sayCode(code)} in the app, with the address ${email}. It works once, until ${lastDay}.`

	return (
		<Card className='items-center py-6'>
			<View className='max-w-full items-center gap-1'>
				<Text variant='label' tone='quiet'>
					Their invite code
				</Text>
				<Text
					testID='invite-code'
					variant='display'
					selectable
					maxFontSizeMultiplier={1.4}
					className='text-center tracking-widest'
				>
					{sayCode(code)}
				</Text>
				<Text variant='small' tone='quiet' className='text-center'>
					Works once, until {lastDay}
				</Text>
			</View>
			<QrCode
				value={link}
				label='QR code of the invitation, for them to scan'
				size={150}
			/>
			<CopyButtons what='code' text={code} message={message} />
		</Card>
	)
}

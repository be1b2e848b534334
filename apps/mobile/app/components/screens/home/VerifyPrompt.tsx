import MailWarning from 'lucide-react-native/icons/mail-warning'
import type { ReactNode } from 'react'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useStack } from '@/hooks/useStack'

export function VerifyPrompt(): ReactNode {
	const stack = useStack()
	if (useMe().emailVerified) return null
	return (
		<Card rows>
			<Row
				avatar={<Avatar icon={MailWarning} tone='warning' />}
				title='Verify your email address'
				preview='So that you can send and receive invitations.'
				onPress={() => stack.navigate('VerifyEmail')}
			/>
		</Card>
	)
}

import FileUser from 'lucide-react-native/icons/file-user'
import KeyRound from 'lucide-react-native/icons/key-round'
import Mail from 'lucide-react-native/icons/mail'
import MailCheck from 'lucide-react-native/icons/mail-check'
import RectangleEllipsis from 'lucide-react-native/icons/rectangle-ellipsis'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type ReactNode, useState } from 'react'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/list/Row'

import { useMe } from '@/hooks/useMe'
import { useStack } from '@/hooks/useStack'

import { EmailSheet } from './EmailSheet'
import { PasswordSheet } from './PasswordSheet'

export function AccountTab(): ReactNode {
	const me = useMe()
	const stack = useStack()
	const [sheet, setSheet] = useState<'email' | 'password' | null>(null)
	const close = (): void => setSheet(null)
	return (
		<>
			<Card rows>
				{!me.emailVerified && (
					<Row
						icon={MailCheck}
						title='Verify your email address'
						preview='Until you do, a password reset puts your schemes on hold.'
						onPress={() => stack.navigate('VerifyEmail')}
					/>
				)}
				<Row
					icon={Mail}
					title='Change email address'
					preview={me.email}
					onPress={() => setSheet('email')}
				/>
				<Row
					icon={RectangleEllipsis}
					title='Change password'
					onPress={() => setSheet('password')}
				/>
				<Row
					icon={KeyRound}
					title='Quick login'
					preview='Change your PIN or use your fingerprint.'
					onPress={() => stack.navigate('QuickLogin')}
				/>
				<Row
					icon={ShieldCheck}
					title='Two-step sign-in'
					preview={me.twoStepEnabled ? 'On' : 'Off'}
					onPress={() => stack.navigate('TwoStep')}
				/>
				<Row
					icon={FileUser}
					title='Your data'
					preview='Download it, or delete your account.'
					onPress={() => stack.navigate('MyData')}
				/>
			</Card>
			{sheet === 'email' && <EmailSheet onClose={close} />}
			{sheet === 'password' && <PasswordSheet onClose={close} />}
		</>
	)
}

import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import LogOut from 'lucide-react-native/icons/log-out'
import { type ReactNode, useState } from 'react'

import { Page } from '@/components/layout/Page'
import { Card } from '@/components/ui/Card'
import { Tabs } from '@/components/ui/Tabs'
import { Row } from '@/components/ui/list/Row'

import { useSession } from '@/hooks/useSession'
import { useSignOut } from '@/hooks/useSignOut'
import { optionsFrom } from '@/utils/options'

import { AccountTab } from './AccountTab'
import { AppearanceTab } from './AppearanceTab'
import { DevicesTab } from './DevicesTab'
import { NotificationsTab } from './NotificationsTab'
import { ProfileHeading } from './ProfileHeading'
import { ProfileTab } from './ProfileTab'

const PARTS = {
	profile: 'Profile',
	account: 'Account',
	appearance: 'Theme',
	notifications: 'Notify',
	devices: 'Devices'
}
const TABS = optionsFrom(PARTS)

export function Profile(): ReactNode {
	const [part, setPart] = useState<keyof typeof PARTS>('profile')
	const { lock } = useSession()
	const signOut = useSignOut()

	return (
		<Page title='Profile'>
			<ProfileHeading />
			<Tabs options={TABS} value={part} onChange={setPart} />
			{part === 'profile' && <ProfileTab />}
			{part === 'account' && <AccountTab />}
			{part === 'appearance' && <AppearanceTab />}
			{part === 'notifications' && <NotificationsTab />}
			{part === 'devices' && <DevicesTab />}
			<Card rows>
				<Row
					icon={LockKeyhole}
					title='Lock now'
					preview='Before you hand the phone to someone else.'
					onPress={lock}
				/>
				<Row icon={LogOut} title='Sign out' onPress={signOut} />
			</Card>
		</Page>
	)
}
